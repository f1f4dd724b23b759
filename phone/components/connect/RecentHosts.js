import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
// The source, as phones get anyway: its builds hold worklets made for an older Reanimated.
import DraggableFlatList from "react-native-draggable-flatlist/src";
import sizes from "../../assets/constants/sizes";
import { moveRecent } from "../../stores/hosts";
import Button from "../common/Button";
import RecentHost, { GRIP_WIDTH } from "./RecentHost";
import SectionTitle from "./SectionTitle";

// The list's own pan would take every vertical move, the pull-down too. Kept to the strip of grips,
// it leaves the rest alone, and there it starts sooner than a scroll, but later than a shaky tap.
const GRIP_STRIP = { right: 0, width: GRIP_WIDTH };
const DRAG_AFTER = 6;

/** Swipe to delete and drag to reorder. "Edit" offers both as buttons, for a mouse or a screen reader. */
export default function RecentHosts({ hosts, found, answers }) {
  const [editing, setEditing] = useState(false);
  // The list also reports the end of a pan in the strip that began on no grip, with old indices.
  const gripped = useRef(false);
  function drop({ from, to }) {
    if (gripped.current && from >= 0) moveRecent(from, to);
    gripped.current = false;
  }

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
        onDragBegin={() => (gripped.current = true)}
        onDragEnd={drop}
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
