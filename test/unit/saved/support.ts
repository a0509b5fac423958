import { settle } from '../../support/clock';
import { datasetOf } from '../../support/runtime';

export const AWKWARD_TEXTS = [
  `Bill's "best" spot`,
  `'); DROP TABLE favourite; --`,
  '100% _dry_ \\ $name ?',
  '<b>roos</b> &amp; <img src=x>',
  'Ōmakau, Taupō, Uluṟu',
  '🦘 👨‍👩‍👧 🇳🇿',
  '007',
];

export const toastOf = (app) => app.notices.getState().toast?.text;

export async function updateData(phone, pois) {
  phone.dataset = datasetOf(pois, phone.dataset.version + 1);
  await phone.app.points.updateNow();
  await settle();
}

/** Makes writes to the personal database fail, until the function that it returns is called. */
export function fillDisk(phone) {
  phone.aroundSql = (call, { name, source }) => {
    if (name === 'personal.db' && /^(INSERT|UPDATE|DELETE)/.test(source))
      throw new Error('database or disk is full');
    return call();
  };
  return () => (phone.aroundSql = (call) => call());
}

/** Stops the app for good just before the SQL that matches, as a kill there would. */
export function hangAt(phone, pattern) {
  phone.aroundSql = (call, { source }) => {
    if (!pattern.test(source)) return call();
    phone.aroundSql = (next) => next();
    return new Promise(() => {});
  };
}

/** Opens the editor on a new point, and fills it in. */
export async function draftPoint(phone, { photos = [], ...fields } = {}) {
  const { customPoints } = phone.app;
  customPoints.add({ lat: -31.5, lon: 138.6 });
  customPoints.editor.update({ name: 'Dusk roos', ...fields });
  phone.photos.picks = photos;
  await customPoints.editor.addPhotos('library');
  return customPoints.editor;
}

export async function savePoint(phone, fields) {
  await (await draftPoint(phone, fields)).save();
  return phone.app.customPoints.getState().items.at(-1);
}
