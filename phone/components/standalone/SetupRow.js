import { router } from "expo-router";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { confirm } from "../../stores/overlays";
import { deleteSetup, duplicateSetup, hasRoom } from "../../stores/setups";
import { editorOf, screenOf } from "../../utils/standalone/routes";
import { starterOf } from "../../utils/standalone/starters";
import Button from "../common/Button";
import IconButton from "../common/IconButton";
import Row from "../common/Row";

async function askToDelete({ id, name }) {
  const question = { title: `Delete “${name}”?`, detail: "This cannot be undone." };
  if (await confirm({ ...question, accept: "Delete setup" })) deleteSetup(id);
}

const ACTIONS = [
  { label: "Edit", act: (setup) => router.navigate(editorOf(setup)) },
  { label: "Duplicate", act: (setup) => hasRoom() && duplicateSetup(setup) },
  { label: "Delete", act: askToDelete, tone: "danger" },
];

function SetupRow({ setup }) {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.item}>
      <Row
        icon={starterOf(setup.templateId).icon}
        title={setup.name}
        detail={`${setup.targetHost}:${setup.targetPort}`}
        onPress={() => router.navigate(screenOf(setup))}
      >
        <IconButton
          icon={open ? "chevron-up" : "more-vertical"}
          label={`Options for ${setup.name}`}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <View style={styles.actions}>
          {ACTIONS.map(({ label, act, tone = "secondary" }) => (
            <Button
              key={label}
              label={label}
              tone={tone}
              style={styles.action}
              onPress={() => {
                setOpen(false);
                act(setup);
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export default memo(SetupRow);

const styles = StyleSheet.create({
  item: { gap: 8 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, paddingBottom: 8 },
  action: { flexGrow: 1, paddingHorizontal: 12 },
});
