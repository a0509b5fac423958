import { COLOR } from '@/constants/tokens';
import type { Database } from '@/lib/db/database';
import type { Position } from '@/lib/geo/sphere';
import type { MapLine } from '@/lib/map/scene';
import { MIN_ZOOM, viewportBox, type Viewport } from '@/lib/map/viewport';

import { emptyOutline, pathOfStretches, setOutlineEnd, type Outline, type Scope } from './outline';
import { readPath } from './table';
import type { TrackPoint } from './track';

/** A stored track is read a page at a time, so that taps and fixes get their turn in between. */
const PAGE_POINTS = 1000;

/** How far beyond each edge of the view detail is drawn, in screen points, so that a short pan redraws nothing. */
const MARGIN = 768;

const WORLD: Scope = { box: { south: -90, north: 90, west: -180, east: 180 }, zoom: MIN_ZOOM };

/** A track is two lines, so that a fix hands the map only the short one again. */
interface Drawn {
  outline: Outline;
  body: MapLine[];
  tail: MapLine[];
}

interface TrackDrawing {
  /** Draws a stored track, unless it is drawn already. */
  show(key: number): Promise<void>;
  hide(key: number): void;
  /** Draws a track as it is recorded. */
  setEnd(key: number, point: TrackPoint): void;
  setView(view: Viewport): void;
}

const lineOf = (key: string, path: readonly Position[]): MapLine[] =>
  path.length < 2 ? [] : [{ key, path, color: COLOR.track, dotted: false }];

const isSamePath = (a: readonly Position[], b: readonly Position[]): boolean =>
  a.length === b.length && a.every((position, index) => position === b[index]);

export function createTrackDrawing(db: Database, onLines: (lines: MapLine[]) => void): TrackDrawing {
  const tracks = new Map<number, Drawn>();
  let scope = WORLD;

  const publish = (): void => onLines([...tracks.values()].flatMap(({ body, tail }) => [...body, ...tail]));

  function add(key: number): Drawn {
    const drawn = { outline: emptyOutline(), body: [], tail: [] };
    tracks.set(key, drawn);
    return drawn;
  }

  /** Whether the line changed. */
  function drawBody(key: number, drawn: Drawn): boolean {
    const path = pathOfStretches(drawn.outline, scope);
    if (isSamePath(path, drawn.body[0]?.path ?? [])) return false;
    drawn.body = lineOf(`track-${key}`, path);
    return true;
  }

  function drawTail(key: number, drawn: Drawn): void {
    drawn.tail = lineOf(`track-${key}-tail`, drawn.outline.tail.slice());
  }

  return {
    async show(key) {
      if (tracks.has(key)) return;
      const drawn = add(key);
      try {
        for (let from = 0; tracks.get(key) === drawn; from += PAGE_POINTS) {
          const page = await db.withSql((sql) => readPath(sql, key, from, PAGE_POINTS));
          page.forEach((position, index) => setOutlineEnd(drawn.outline, from + index, position));
          if (page.length < PAGE_POINTS) break;
        }
      } catch (error) {
        tracks.delete(key);
        throw error;
      }
      drawBody(key, drawn);
      drawTail(key, drawn);
      publish();
    },
    hide(key) {
      if (tracks.delete(key)) publish();
    },
    setEnd(key, { seq, lat, lon }) {
      const drawn = tracks.get(key) ?? add(key);
      const stretchCount = drawn.outline.stretches.length;
      setOutlineEnd(drawn.outline, seq, { lat, lon });
      if (drawn.outline.stretches.length > stretchCount) drawBody(key, drawn);
      drawTail(key, drawn);
      publish();
    },
    setView(view) {
      const zoom = Math.ceil(view.zoom);
      const { south, north, west, east } = viewportBox(view);
      const { box } = scope;
      const inScope = south >= box.south && north <= box.north && west >= box.west && east <= box.east;
      if (inScope && zoom === scope.zoom) return;
      scope = { box: viewportBox(view, MARGIN), zoom };
      const redrawn = [...tracks].filter(([key, drawn]) => drawBody(key, drawn));
      if (redrawn.length > 0) publish();
    },
  };
}
