import beeps from '../../assets/sounds/beeps.wav';
import bells from '../../assets/sounds/bells.wav';
import birdsong from '../../assets/sounds/birdsong.wav';
import chime from '../../assets/sounds/chime.wav';
import marimba from '../../assets/sounds/marimba.wav';
import sunrise from '../../assets/sounds/sunrise.wav';

const ASSETS = { beeps, bells, birdsong, chime, marimba, sunrise };

/** @type {(soundId: string) => number | string} An asset id on phones, and a URL on the web. */
export const getSoundAsset = (soundId) => ASSETS[soundId] ?? sunrise;
