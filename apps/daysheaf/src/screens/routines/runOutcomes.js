/** The presentation of each `outcome` of `summariseRun`. */
export const RUN_OUTCOMES = {
  complete: { title: 'Routine complete', icon: 'checkmark-circle', tone: 'success' },
  skipped: { title: 'Every step skipped', icon: 'play-skip-forward-circle-outline' },
  stopped: { title: 'Stopped early', icon: 'stop-circle-outline' },
  unfinished: { title: 'Not finished', icon: 'ellipsis-horizontal-circle-outline' },
};
