/**
 * Adds `plays` to a `SoundPlayer`: one `{soundId, isLooping, isStopped}` for each call of `play`.
 * @param {{play: Function}} soundPlayer
 * @returns {{play: Function, plays: object[]}}
 */
export function createRecordingSoundPlayer(soundPlayer) {
  const plays = [];
  return {
    plays,
    play(soundId, options) {
      const play = { soundId, isLooping: options?.isLooping ?? false, isStopped: false };
      plays.push(play);
      const stopSound = soundPlayer.play(soundId, options);
      return () => {
        play.isStopped = true;
        stopSound();
      };
    },
  };
}
