import { router } from "expo-router";
import { useState } from "react";
import colors from "../../assets/constants/colors";
import useAccount, { loadSignIn } from "../../stores/account";
import { confirm, toast } from "../../stores/overlays";
import { deleteData, serverName } from "../../utils/remote/backend";
import { withSignIn } from "../../utils/remote/signIn";
import Row from "../common/Row";

const RESTING = "Removes all that a relay keeps about you";

async function offerSignIn() {
  const accepted = await confirm({
    title: "Sign in first",
    detail:
      "Only a relay that you have used keeps anything about you. Sign in there on the Remote tab, then ask again here.",
    accept: "Go to Remote",
    tone: "primary",
  });
  if (accepted) router.navigate("/remote");
}

const confirmDeletion = ({ displayName, server }) =>
  confirm({
    title: "Delete remote data?",
    detail: `This deletes the account “${displayName}” and its links from ${serverName(server)}, and disconnects everyone who is using them. It cannot be undone. Nothing on your computers is deleted.`,
    accept: "Delete",
  });

/** The row in Settings. It reads and sends nothing until it is pressed. */
export default function DeleteRemoteData() {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  async function request() {
    setProblem(null);
    const signIn = await loadSignIn();
    if (!signIn) return offerSignIn();
    if (!(await confirmDeletion(signIn))) return;
    setBusy(true);
    try {
      await withSignIn(signIn, deleteData);
      await useAccount.erase();
      toast("Your remote data was deleted");
    } catch ({ message }) {
      setProblem(`Deletion was not confirmed. ${message} Tap to try again.`);
    }
    setBusy(false);
  }

  return (
    <Row
      icon="cloud-off"
      title="Request remote data deletion"
      detail={busy ? "Deleting…" : (problem ?? RESTING)}
      color={colors.redText}
      disabled={busy}
      onPress={request}
    />
  );
}
