import { Redirect, router, useLocalSearchParams } from "expo-router";
import { parseServer } from "../../../protocol/remote.js";
import Screen from "../../components/common/Screen";
import RemoteSurface from "../../components/remote/RemoteSurface";
import SignInForm from "../../components/remote/SignInForm";
import useCurrentSignIn from "../../hooks/useCurrentSignIn";
import { serverName } from "../../utils/remote/backend";
import { pageOrigin } from "../../utils/remote/page";

const leave = () => router.dismissTo("/remote");

/** A remote link: sign-in if its server needs one, and then the surface. */
export default function RemoteLink() {
  const { linkId, server = pageOrigin } = useLocalSearchParams();
  const { origin } = parseServer(String(server));
  const signIn = useCurrentSignIn();

  if (!origin) return <Redirect href="/remote" />;
  if (signIn?.server === origin) {
    return <RemoteSurface key={linkId} signIn={signIn} linkId={linkId} onLeave={leave} />;
  }
  const hint = signIn
    ? `This link is on another server, ${serverName(origin)}. Use the account that you have there. You will be signed out of ${serverName(signIn.server)}.`
    : "The link opens as soon as you have signed in.";
  return (
    <Screen title="Remote link" onBack={leave}>
      {signIn !== undefined && <SignInForm key={origin} hint={hint} lockedTo={origin} />}
    </Screen>
  );
}
