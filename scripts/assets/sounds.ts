import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, '../../assets/sounds');
const SAMPLE_RATE = 22_050;
const LOUDEST_SAMPLE = 31_000;
const CHIME_S = 1.4;

/** A rising E major chord, pitched above the rumble of tyres and engine and where the ear is keenest. */
const NOTES = [
  { hertz: 1318.5, startS: 0 },
  { hertz: 1661.2, startS: 0.14 },
  { hertz: 1975.5, startS: 0.28 },
  { hertz: 2637, startS: 0.46 },
];

/** The loudness of a bell's first harmonics. */
const HARMONICS = [1, 0.35, 0.12];

function bell(hertz: number, ageS: number): number {
  if (ageS < 0) return 0;
  const attack = Math.min(1, ageS / 0.004);
  return HARMONICS.reduce((sum, level, index) => {
    const scaledAge = (index + 1) * ageS;
    return sum + attack * level * Math.exp(-4 * scaledAge) * Math.sin(2 * Math.PI * hertz * scaledAge);
  }, 0);
}

function chime(timeS: number): number {
  const fadeOut = Math.min(1, (CHIME_S - timeS) / 0.2);
  return fadeOut * NOTES.reduce((sum, { hertz, startS }) => sum + bell(hertz, timeS - startS), 0);
}

/** 16-bit mono PCM, which both systems take as a notification sound, at nearly full volume. */
function wav(lengthS: number, signal: (timeS: number) => number): Buffer {
  const samples = Array.from({ length: Math.round(lengthS * SAMPLE_RATE) }, (_, i) =>
    signal(i / SAMPLE_RATE),
  );
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), Number.EPSILON);
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Length of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes a second
  file.writeUInt16LE(2, 32); // Bytes a sample
  file.writeUInt16LE(16, 34); // Bits a sample
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, i) => file.writeInt16LE(Math.round((sample / peak) * LOUDEST_SAMPLE), 44 + i * 2));
  return file;
}

export function buildSounds(): void {
  writeFileSync(join(FOLDER, 'pub_alert.wav'), wav(CHIME_S, chime));
  // iOS vibrates only for a notification that has a sound.
  writeFileSync(
    join(FOLDER, 'silence.wav'),
    wav(0.5, () => 0),
  );
}
