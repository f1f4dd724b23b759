/**
 * Runs `work` at once on a lone `request()`, and at most once every `ms` during a burst of them.
 * The last request is always followed by a run, unless `stop()` comes first.
 */
export function throttle(ms, work) {
  let timer = null;
  let wanted = false;

  function run() {
    timer = wanted ? setTimeout(run, ms) : null;
    if (!wanted) return;
    wanted = false;
    work();
  }

  return {
    request() {
      wanted = true;
      if (timer === null) run();
    },
    stop() {
      clearTimeout(timer);
      timer = null;
      wanted = false;
    },
  };
}
