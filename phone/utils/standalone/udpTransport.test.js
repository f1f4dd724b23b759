import FakeTimers from "@sinonjs/fake-timers";
import { startOscdump } from "../../../e2e/support/oscdump.js";
import { until } from "../../../e2e/support/until.js";
import { withDefaults } from "../../../protocol/controls.js";
import { library, udp } from "../../test/support/udp";
import createSession from "../session/createSession";
import createOscSender from "./oscSender";
import udpTransport from "./udpTransport";
import testNeeding from "../../test/support/testNeeding";

const test = testNeeding("oscdump");

const control = (id, kind, rest) => ({
  ...withDefaults({ id, kind, x: 0, y: 0, w: 0.2, h: 0.2, ...rest }, 1),
  oscAddress: `/${id}`,
});
const CONTROLS = [
  control("go", "button"),
  control("mute", "toggle"),
  control("level", "fader", { max: 100 }),
  control("pan", "xy"),
];

let dump, time, failures, sender, session, kept;

async function start() {
  time = FakeTimers.createClock();
  const { setTimeout, clearTimeout } = time;
  const clock = { now: () => time.now, date: () => time.now, setTimeout, clearTimeout };
  failures = [];
  sender = createOscSender({
    createSocket: () => library.createSocket("udp4"),
    host: "127.0.0.1",
    port: dump.port,
    onFailure: (words) => failures.push(words),
    clock,
  });
  const setup = { name: "Test", aspect: 1, controls: CONTROLS };
  const transport = udpTransport({ setup, sender, onRest: (controls) => (kept = controls) });
  session = createSession({ transport, clock });
  session.start();
  await sender.open();
}

/** What has arrived, once the sender has nothing left to do. */
async function received() {
  await sender.close();
  await dump.flush();
  return dump.lines().map((line) => line.replace(/\.?0+( |$)/g, "$1"));
}

const tap = (id) => session.grab(id).lift();

beforeEach(async () => {
  udp.reset();
  dump = await startOscdump();
});
afterEach(async () => {
  session.close();
  await until(() => udp.open() === 0);
  await dump.stop();
});

test("it is live once the socket is open, sends nothing by itself, and stays live when idle", async () => {
  await start();
  time.tick(60_000);
  expect(session.getSnapshot()).toMatchObject({ state: "live", layout: { title: "Test" } });
  expect(await received()).toEqual([]);
});

test("values go out as floats in the control's own units", async () => {
  await start();
  session.grab("level").move(75);
  session.grab("pan").move(0.25, 0.5);
  tap("mute");
  expect(await received()).toEqual(["/level f 75", "/pan ff 0.25 0.5", "/mute f 1"]);
});

test("every one of many quick presses arrives once, in order", async () => {
  await start();
  for (let count = 0; count < 50; count++) tap("go");
  expect(await received()).toEqual(Array(50).fill(["/go f 1", "/go f 0"]).flat());
});

test("a backlog of fader values is thinned, but keeps the last and overtakes no press", async () => {
  await start();
  const level = (f) => sender.stream("level", { address: "/level", args: [{ f }] });
  [1, 2, 3].forEach(level);
  tap("go");
  [4, 5, 6].forEach(level);
  expect((await received()).slice(-4)).toEqual(["/level f 3", "/go f 1", "/go f 0", "/level f 6"]);
  expect(dump.values("/level")).not.toContain(2);
});

test("a held button is released before the socket closes", async () => {
  await start();
  session.grab("go");
  session.close();
  expect(await received()).toEqual(["/go f 1", "/go f 0"]);
});

test("faders keep their place through a reconnection and are handed back, but a button is not", async () => {
  await start();
  session.grab("level").move(40);
  session.grab("go");
  session.start();
  await until(() => session.getSnapshot().state === "live");
  expect(session.valueOf("level").v).toBe(40);
  expect(kept.map(({ value }) => value)).toEqual([0, 0, 40, 0]);
});

test("on a dead socket no press is played late, the operator is told, and the release gets out", async () => {
  await start();
  udp.kill();
  tap("go");
  tap("go");
  time.tick(1100);
  expect(await received()).toEqual(["/go f 0"]);
  expect(failures).toEqual([expect.stringContaining("not responding")]);
  tap("go");
  expect(await received()).toEqual(["/go f 0", "/go f 1", "/go f 0"]);
});

test("a button does not stick when the socket dies while it is held", async () => {
  await start();
  const finger = session.grab("go");
  await sender.open();
  udp.kill();
  finger.lift();
  time.tick(1100);
  expect(await received()).toEqual(["/go f 1", "/go f 0"]);
});

test("a stall of the app's own JavaScript is not taken for a dead socket", async () => {
  await start();
  session.grab("go");
  time.jump(1500);
  expect(await received()).toEqual(["/go f 1"]);
  expect(failures).toEqual([]);
});

test("a run of failures is reported once, and a later one again", async () => {
  await start();
  udp.sendError = "Network is unreachable";
  for (let count = 0; count < 20; count++) tap("go");
  await received();
  expect(failures).toEqual([`Cannot send to 127.0.0.1:${dump.port}: Network is unreachable`]);
  time.tick(6000);
  tap("go");
  await received();
  expect(failures).toHaveLength(2);
  expect(session.getSnapshot().state).toBe("live");
});

test("a toggle whose change could not be sent goes back", async () => {
  await start();
  udp.sendError = "Network is unreachable";
  tap("mute");
  expect(session.valueOf("mute").v).toBe(1);
  await until(() => session.valueOf("mute").v === 0);
});

test("a socket that cannot be opened is not live, and is tried again", async () => {
  udp.bindError = "Operation not permitted";
  await start();
  expect(session.getSnapshot()).toMatchObject({
    state: "connecting",
    reason: "Cannot open a network socket",
  });
  udp.bindError = null;
  time.tick(500);
  await until(() => session.getSnapshot().state === "live");
});
