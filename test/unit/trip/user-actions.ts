import { verifyPointTable, verifyUserData } from './invariants';
import { startModelTrack } from './reference-model';
import { createDataset, getRoutePosition } from './route';
import { finishStep, runUntilIdle } from './simulation';

function getErrorMessages({ notices, customPoints, tracks }) {
  return [
    notices.getState().toast?.text,
    customPoints.editor.getState().failure,
    tracks.getState().writeFailure,
  ];
}

/**
 * Runs `editApp` on the app and `editModel` on a copy of the expected user data, then compares the two.
 * An edit that hits a full disk must show an error message.
 */
async function applyEdit(simulation, { editApp, editModel }) {
  const { phone, model, faults, eventCounts } = simulation;
  const expectedData = JSON.parse(JSON.stringify(model.userData.getLatest()));
  editModel?.(expectedData);
  phone.app.notices.dismissToast();
  const outcome = await runUntilIdle(simulation, editApp);
  model.userData.recordWrite(expectedData, outcome);
  eventCounts.userEdits++;

  if (!faults.isKilled) {
    verifyUserData(simulation);
    if (outcome.hitFault) expect(getErrorMessages(phone.app).join()).toContain('storage is full');
    // A failed save leaves the editor open.
    await runUntilIdle(simulation, phone.app.customPoints.editor.cancel);
  }
  await finishStep(simulation);
}

async function addFavourite(simulation) {
  const { phone, random } = simulation;
  const poi = random.pickItem(phone.dataset.pois);
  await applyEdit(simulation, {
    editApp: () => phone.app.favourites.add(poi),
    editModel: (data) => (data.favourites = [...new Set([...data.favourites, poi.id])].sort()),
  });
}

async function removeFavourite(simulation) {
  const { favourites } = simulation.phone.app;
  const favourite = simulation.random.pickItem(favourites.getState().items);
  if (!favourite) return;
  await applyEdit(simulation, {
    editApp: () => favourites.remove(favourite),
    editModel: (data) => (data.favourites = data.favourites.filter((id) => id !== favourite.id)),
  });
}

/** Enters `fields` in the open editor, replaces its photos with `photoUris`, and saves. */
async function submitEditor(phone, { photoUris, ...fields }) {
  const { editor } = phone.app.customPoints;
  editor.update(fields);
  for (const photoName of editor.getState().draft.point.photoNames) await editor.removePhoto(photoName);
  phone.photos.picks = photoUris;
  await editor.addPhotos('camera');
  await editor.save();
}

async function saveCustomPoint(simulation, name) {
  const editNumber = simulation.eventCounts.userEdits;
  const contents = { note: `Bill's 100% 🦘 ${editNumber}`, photoUris: [`file:///cache/${editNumber}.jpg`] };
  await applyEdit(simulation, {
    editApp: () => submitEditor(simulation.phone, { name, ...contents }),
    editModel: (data) => (data.customPoints[name] = contents),
  });
}

async function addCustomPoint(simulation) {
  simulation.phone.app.customPoints.add(getRoutePosition(simulation.routeOffsetKm));
  await saveCustomPoint(simulation, `Camp ${simulation.eventCounts.userEdits}`);
}

async function editCustomPoint(simulation) {
  const { customPoints } = simulation.phone.app;
  const point = simulation.random.pickItem(customPoints.getState().items);
  if (!point) return;
  customPoints.edit(point.id);
  await saveCustomPoint(simulation, point.name);
}

async function deleteCustomPoint(simulation) {
  const { customPoints } = simulation.phone.app;
  const point = simulation.random.pickItem(customPoints.getState().items);
  if (!point) return;
  await applyEdit(simulation, {
    editApp: () => customPoints.remove(point),
    editModel: (data) => delete data.customPoints[point.name],
  });
}

async function createCrawl(simulation) {
  const { phone, random, eventCounts } = simulation;
  const { crawls, notices } = phone.app;
  const name = `Crawl ${eventCounts.userEdits}`;
  const firstStop = random.pickItem(phone.dataset.pois);
  await applyEdit(simulation, {
    // In the app, the name dialog displays this rejection.
    editApp: () => crawls.create(name, firstStop).catch(notices.failed(name)),
    editModel: (data) => (data.crawls[name] = [firstStop.id]),
  });
}

async function addCrawlStop(simulation) {
  const { phone, random } = simulation;
  const [crawl] = phone.app.crawls.getState().items;
  if (!crawl) return;
  const poi = random.pickItem(phone.dataset.pois);
  await applyEdit(simulation, {
    editApp: () => phone.app.crawls.addStop(poi, crawl.id),
    editModel: (data) => (data.crawls[crawl.name] = [...new Set([...data.crawls[crawl.name], poi.id])]),
  });
}

async function moveLastStopToFirst(simulation) {
  const { crawls } = simulation.phone.app;
  const crawl = crawls.getState().items.find(({ stops }) => stops.length > 1);
  if (!crawl) return;
  await applyEdit(simulation, {
    editApp: () => crawls.moveStop(crawl.id, crawl.stops.length - 1, 0),
    editModel(data) {
      const stopIds = data.crawls[crawl.name];
      stopIds.unshift(stopIds.pop());
    },
  });
}

export async function startTrack(simulation) {
  const { phone, model, idSequence } = simulation;
  const track = { id: idSequence.peekId(), startedAt: phone.clock.now(), visible: true };
  startModelTrack(model, track.id, track.startedAt);
  await applyEdit(simulation, {
    editApp: phone.app.tracks.startRecording,
    editModel: (data) => data.tracks.unshift(track),
  });
  const wasCreated = model.userData.getLatest().tracks.some(({ id }) => id === track.id);
  if (!wasCreated) model.activeTrack = null;
}

export async function stopTrack(simulation) {
  if (!simulation.model.activeTrack) return;
  simulation.model.activeTrack = null;
  await applyEdit(simulation, { editApp: simulation.phone.app.tracks.stopRecording });
}

async function toggleTrackVisibility(simulation) {
  const { tracks } = simulation.phone.app;
  const track = simulation.random.pickItem(tracks.getState().finished);
  if (!track) return;
  await applyEdit(simulation, {
    editApp: () => tracks.setVisible(track, !track.visible),
    editModel: (data) => (data.tracks.find(({ id }) => id === track.id).visible = !track.visible),
  });
}

async function deleteTrack(simulation) {
  const { tracks } = simulation.phone.app;
  const track = simulation.random.pickItem(tracks.getState().finished);
  if (!track) return;
  await applyEdit(simulation, {
    editApp: () => tracks.remove(track),
    editModel: (data) => (data.tracks = data.tracks.filter(({ id }) => id !== track.id)),
  });
}

async function changeAlertSettings(simulation) {
  const { phone, model, random } = simulation;
  const settings = { alertOn: random.nextBoolean(0.85), alertRadiusKm: random.pickItem([1, 3, 5, 10, 15]) };
  const outcome = await runUntilIdle(simulation, () => phone.app.settings.update(settings));
  model.settings.recordWrite(settings, outcome);
  await finishStep(simulation);
}

/** Publishes the next dataset version and requests a sync. */
export async function updateDataset(simulation) {
  const { phone, model, faults, eventCounts } = simulation;
  phone.dataset = createDataset(simulation.pois, phone.dataset.version + 1);
  const { hitFault } = await runUntilIdle(simulation, phone.app.points.updateNow);
  if (!faults.isKilled) await verifyPointTable(simulation);

  if (hitFault || simulation.truncatesResponses || phone.device.getState().connection === 'none') {
    eventCounts.disruptedUpdates++;
  } else {
    eventCounts.completedUpdates++;
    expect(model.datasetVersion).toBe(phone.dataset.version);
    verifyUserData(simulation);
  }
  await finishStep(simulation);
}

export const USER_ACTIONS = [
  addFavourite,
  removeFavourite,
  addCustomPoint,
  editCustomPoint,
  deleteCustomPoint,
  createCrawl,
  addCrawlStop,
  moveLastStopToFirst,
  stopTrack,
  toggleTrackVisibility,
  deleteTrack,
  changeAlertSettings,
];
