import { writeFileSync } from "node:fs";
import path from "node:path";
import { tempFolder } from "../../support/processes.js";
import { until } from "../../support/until.js";

const BUS = `<busconfig><listen>unix:path=SOCKET</listen><policy context="default">
<allow user="*"/><allow own="*"/><allow send_destination="*"/><allow receive_sender="*"/>
</policy></busconfig>`;

/** Avahi in a namespace, with a D-Bus and a /run of its own. */
export async function startAvahi(namespace) {
  const folder = tempFolder();
  const [bus, socket, settings] = ["bus.conf", "bus", "avahi.conf"].map((f) =>
    path.join(folder, f),
  );
  writeFileSync(bus, BUS.replace("SOCKET", socket));
  writeFileSync(settings, "[server]\nuse-ipv6=no\n[publish]\ndisable-publishing=yes\n");
  const options = { env: { ...process.env, DBUS_SYSTEM_BUS_ADDRESS: `unix:path=${socket}` } };

  const dbus = namespace.run("dbus-daemon", ["--config-file", bus, "--nofork", "--print-address"]);
  await until(() => dbus.output().includes(socket));
  // `ip netns exec` gives each program its own mounts.
  const script =
    'mount -t tmpfs tmpfs /run && exec avahi-daemon --no-drop-root --no-chroot --no-rlimits -f "$0"';
  const daemon = namespace.run("sh", ["-c", script, settings], options);
  await until(() => daemon.output().includes("Server startup complete"));

  return {
    /** The hosts that it resolves: `{ address, port, txt }`. */
    async browse() {
      const printed = await namespace.output("avahi-browse", ["-rtp", "_omdc._tcp"], options);
      return [...printed.matchAll(/^=;.*;([\d.]+);(\d+);(".*")$/gm)].map(
        ([, address, port, txt]) => ({
          address,
          port: Number(port),
          txt: Object.fromEntries([...txt.matchAll(/"(\w+)=([^"]*)"/g)].map(([, ...pair]) => pair)),
        }),
      );
    },
  };
}
