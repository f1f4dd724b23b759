import { useState } from "react";
import { StyleSheet, View } from "react-native";
// The source, as phones get anyway: its builds hold worklets made for an older Reanimated.
import DraggableFlatList from "react-native-draggable-flatlist/src";
import sizes from "../../assets/constants/sizes";
import { moveRecent } from "../../stores/hosts";
import Button from "../common/Button";
import RecentHost, { GRIP_WIDTH } from "./RecentHost";
import SectionTitle from "./SectionTitle";

// The list's own pan would take every vertical move, the pull-down too. Kept to the strip of grips,
// it leaves the rest alone, and there it starts sooner than any scroll can.
const GRIP_STRIP = { right: 0, width: GRIP_WIDTH };
const DRAG_AFTER = 2;

/** Swipe to delete and drag to reorder. "Edit" offers both as buttons, for a mouse or a screen reader. */
export default function RecentHosts({ hosts, found, answers }) {
  const [editing, setEditing] = useState(false);
  const rows = hosts.map((host, index) => ({
    host,
    index,
    last: index === hosts.length - 1,
    foundAt: found.get(host.id)?.foundAt,
    answer: answers.get(host.id),
    editing,
  }));
  return (
    <View>
      <SectionTitle title="Recent hosts">
        <Button
          label={editing ? "Done" : "Edit"}
          tone="quiet"
          style={styles.edit}
          onPress={() => setEditing(!editing)}
        />
      </SectionTitle>
      <DraggableFlatList
        // In a browser, a row does not notice that the one above it has grown.
        key={hosts.flatMap((host) => host.interfaces).length}
        data={rows}
        keyExtractor={({ host }) => host.id}
        renderItem={renderRow}
        onDragEnd={({ from, to }) => from >= 0 && moveRecent(from, to)}
        scrollEnabled={false}
        initialNumToRender={rows.length}
        dragHitSlop={GRIP_STRIP}
        activationDistance={DRAG_AFTER}
      />
    </View>
  );
}

const renderRow = ({ item, drag, isActive }) => (
  <RecentHost {...item} onGrip={drag} lifted={isActive} />
);

const styles = StyleSheet.create({
  edit: { minHeight: sizes.target, paddingHorizontal: 8 },
});
