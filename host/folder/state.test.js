import assert from "node:assert/strict";
import { mkdirSync, readFileSync, rmdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { tempFolder } from "../../e2e/support/processes.js";
import { until } from "../../e2e/support/until.js";
import { openState } from "./state.js";
import { recordingLog } from "./test/log.js";

function setUp() {
  const folder = tempFolder();
  const file = path.join(folder, "state.json");
  const log = recordingLog();
  return {
    file,
    log,
    open: () => openState(folder, log),
    read: () => JSON.parse(readFileSync(file)),
  };
}

test("a stream of changes is saved while it lasts, in few writes, and the last on closing", async () => {
  const { open, read } = setUp();
  const state = await open();
  let value = 0;
  let writes = 0;
  state.keep(() => ({ value, writes: ++writes }));
  await until(() => {
    for (let n = 0; n < 100; n++, value++) state.touch();
    return read().writes >= 3;
  });
  value = -1;
  await state.close();
  assert.ok(writes < 10);
  assert.deepEqual((await open()).saved, { value: -1, writes });
});

for (const text of ['{"format":1,"val', "", "null", '{"format":2}']) {
  test(`a state file holding '${text}' is reported and set aside`, async () => {
    const { file, log, open } = setUp();
    writeFileSync(file, text);
    assert.deepEqual((await open()).saved, {});
    assert.match(
      log.warnings.join(),
      /^Cannot use .*state\.json: it is (damaged|in another format)/,
    );
    assert.equal(readFileSync(`${file}.unreadable`, "utf8"), text);
  });
}

test("a failing save is reported once, and recovers with no further touch", async () => {
  const { file, log, open, read } = setUp();
  const state = await open();
  mkdirSync(file);
  let tries = 0;
  state.keep(() => ({ tries: ++tries }));
  await until(() => tries >= 2);
  rmdirSync(file);
  await until(() => log.infos.length);
  assert.ok(read().tries >= 2);
  await state.close();
  assert.equal(log.warnings.length, 1);
  assert.match(log.warnings[0], /^Cannot save .* The show goes on/);
  assert.deepEqual(log.infos, ["Values are being saved again."]);
});
