import { useEffect } from "react";
import Notice from "./common/Notice";
import Overlays from "./common/Overlays";
import Designer from "./designer/Designer";
import { mayLoseEdits } from "./designer/saving";
import Publish from "./publish/Publish";
import { useDesignerId } from "./routes";
import usePoll from "./usePoll";

export default function Desk() {
  const { answer: overview, failed } = usePoll("overview");
  const id = useDesignerId(mayLoseEdits);
  const name = overview?.name;
  useEffect(() => {
    document.title = failed ? "Host not running" : name ? `Desk: ${name}` : "Desk";
  }, [name, failed]);

  const entry = overview?.interfaces.find((each) => each.id === id);
  return (
    <div className={`page stack ${id ? "designing" : ""}`}>
      {failed && (
        <div className={id ? "" : "away"}>
          <Notice tone="red" title="The host is not running">
            <p>
              Phones cannot connect, and nothing is sent. This page carries on once it is started
              again:
            </p>
            <code className="command">omdc {overview && `"${overview.folder}"`}</code>
          </Notice>
        </div>
      )}
      {id ? (
        <Designer id={id} entry={entry} hostAway={failed} />
      ) : (
        overview && !failed && <Publish overview={overview} />
      )}
      <Overlays />
    </div>
  );
}
