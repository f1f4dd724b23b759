import Screen from "../../components/common/Screen";
import Group from "../../components/settings/Group";
import SETTINGS from "../../components/settings/table";

export default function Settings() {
  return (
    <Screen title="Settings">
      {Object.entries(SETTINGS).map(([title, rows]) => (
        <Group key={title} title={title}>
          {rows.map(({ as: Setting, ...row }, index) => (
            <Setting key={index} {...row} />
          ))}
        </Group>
      ))}
    </Screen>
  );
}
