import { router } from "expo-router";
import Row from "../../../components/common/Row";
import Screen, { goBack } from "../../../components/common/Screen";
import Group from "../../../components/settings/Group";
import { BUILT_IN, TEMPLATES } from "../../../utils/standalone/starters";

const GROUPS = { "Built in": BUILT_IN, Templates: TEMPLATES };

export default function NewSetup() {
  return (
    <Screen title="New setup" onBack={goBack}>
      {Object.entries(GROUPS).map(([title, starters]) => (
        <Group key={title} title={title}>
          {starters.map(({ templateId, label, icon }) => (
            <Row
              key={label}
              icon={icon}
              title={label}
              onPress={() =>
                router.replace({
                  pathname: "/standalone/edit",
                  params: { from: templateId ?? "blank" },
                })
              }
            />
          ))}
        </Group>
      ))}
    </Screen>
  );
}
