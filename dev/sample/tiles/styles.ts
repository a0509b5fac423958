import type { MapStyleId } from '@/constants/map-styles';

import type { Pen } from './tile';

export type WayKind = 'track' | 'street' | 'avenue' | 'road' | 'highway' | 'bikeRoute' | 'railTrail';

/** `width` is in pixels at zoom 10. */
type WayPen = Pen & { casing?: string };

export interface Style {
  format: 'png' | 'jpeg';
  /** Colours from low to high, or from dry to wet. */
  tint: { by: 'height' | 'moisture'; ramp: string[] };
  woodland: { colour: string; opacity: number };
  /** How strongly slopes are lit and shaded. */
  relief: number;
  /** Adds what a camera would see: grain, snow, single trees, and trees along the creeks. */
  photographic?: boolean;
  /** `closeness` 2 draws twice as many as 1. */
  contours?: { colour: string; opacity: number; closeness: number };
  sea: string;
  shore: Pen;
  creek: string;
  town: { ground: string; park: string; roofs: string[] };
  ways: Partial<Record<WayKind, WayPen>>;
  text: { ink: string; faint: string; halo: string };
}

export const STYLES: Record<MapStyleId, Style> = {
  standard: {
    format: 'png',
    tint: { by: 'moisture', ramp: ['#F7E9CF', '#F5F0E1', '#EDF1DF', '#E2EFD8'] },
    woodland: { colour: '#C2E2B6', opacity: 0.85 },
    relief: 0.24,
    sea: '#A5D2F3',
    shore: { colour: '#86BCE6', width: 1.5 },
    creek: '#74B4E8',
    town: { ground: '#E9E5E0', park: '#C2E2B6', roofs: ['#D9D3CB'] },
    ways: {
      track: { colour: '#A8957A', width: 1.2, dash: [4, 2.5] },
      street: { colour: '#FFFFFF', width: 1.4, casing: '#D3CEC7' },
      avenue: { colour: '#FFFFFF', width: 2, casing: '#C5C0B8' },
      road: { colour: '#FFFFFF', width: 2.8, casing: '#ABA59B' },
      highway: { colour: '#FFCF70', width: 4.6, casing: '#C4862B' },
    },
    text: { ink: '#22262B', faint: '#5F6B58', halo: '#FFFFFF' },
  },
  satellite: {
    format: 'jpeg',
    tint: { by: 'moisture', ramp: ['#A85A34', '#B98656', '#9A8A58', '#788A48', '#55783C'] },
    woodland: { colour: '#27401F', opacity: 0.8 },
    relief: 0.6,
    photographic: true,
    sea: '#0F3556',
    shore: { colour: '#D9CBA3', width: 1.6 },
    creek: '#2B4226',
    town: {
      ground: '#7E8076CC',
      park: '#4D6B38',
      roofs: ['#C9C7C0', '#A8604A', '#E2E0DA', '#565C62', '#3C5630'],
    },
    ways: {
      track: { colour: '#E3BE92AA', width: 0.9 },
      street: { colour: '#55575A', width: 1.4 },
      avenue: { colour: '#B4B2AA', width: 1.6 },
      road: { colour: '#E9E0CC', width: 1.6 },
      highway: { colour: '#F9DE9A', width: 2.8, casing: '#4A3B28' },
    },
    text: { ink: '#FFFFFF', faint: '#F1EAD6', halo: '#1B1F1A' },
  },
  topo: {
    format: 'png',
    tint: { by: 'height', ramp: ['#F8F3E0', '#F4EDD3', '#DDE0B2', '#BFCF9A', '#C9C7A2', '#F4F2EC'] },
    woodland: { colour: '#B5CE94', opacity: 0.35 },
    relief: 0.4,
    contours: { colour: '#A07C48', opacity: 0.42, closeness: 1 },
    sea: '#BFE0F0',
    shore: { colour: '#4F9BD0', width: 2 },
    creek: '#54A3E0',
    town: { ground: '#F0DCCB', park: '#CFDFAE', roofs: ['#B9A48F'] },
    ways: {
      track: { colour: '#7A5C3C', width: 1.3, dash: [3.5, 2.5] },
      street: { colour: '#FFFDF6', width: 1.2, casing: '#C2B09A' },
      avenue: { colour: '#FFFDF6', width: 1.8, casing: '#A8977F' },
      road: { colour: '#FFFFFF', width: 2.4, casing: '#8C8272' },
      highway: { colour: '#F7CD8B', width: 4.4, casing: '#96662B' },
    },
    text: { ink: '#241E14', faint: '#66552F', halo: '#FBF7E9' },
  },
  cycle: {
    format: 'png',
    tint: { by: 'height', ramp: ['#F3F7F2', '#EDF3EC', '#DFEADF', '#D3E0D6', '#F5F7F7'] },
    woodland: { colour: '#C3E3CC', opacity: 0.6 },
    relief: 0.2,
    contours: { colour: '#7F9C8A', opacity: 0.28, closeness: 0.5 },
    sea: '#B3D7F0',
    shore: { colour: '#86B6DB', width: 1.5 },
    creek: '#8FCBE3',
    town: { ground: '#E3E5EC', park: '#BFE3C6', roofs: ['#D0D3DE'] },
    ways: {
      track: { colour: '#2E9160', width: 1.4, dash: [2, 1.6] },
      street: { colour: '#FFFFFF', width: 1.4 },
      avenue: { colour: '#FFFFFF', width: 2, casing: '#C6CAD2' },
      road: { colour: '#FFFFFF', width: 2.4, casing: '#B4BAC2' },
      highway: { colour: '#D9DCE2', width: 3.8, casing: '#9AA1AC' },
      bikeRoute: { colour: '#1D52DB', width: 2, casing: '#FFFFFF' },
      railTrail: { colour: '#C8128F', width: 2.6, casing: '#FFFFFF', dash: [3, 1.4] },
    },
    text: { ink: '#16295C', faint: '#48695A', halo: '#FFFFFF' },
  },
  topo2: {
    format: 'png',
    tint: {
      by: 'height',
      ramp: ['#8FC98A', '#CDE39A', '#F3E493', '#EDB86A', '#D48A4E', '#A8663F', '#B49A8C', '#FFFFFF'],
    },
    woodland: { colour: '#6FAE68', opacity: 0.12 },
    relief: 0.5,
    contours: { colour: '#7A4A1E', opacity: 0.46, closeness: 2 },
    sea: '#7DBBE3',
    shore: { colour: '#2673B3', width: 2 },
    creek: '#2583D6',
    town: { ground: '#F5D3CC', park: '#B5DA96', roofs: ['#75625E'] },
    ways: {
      track: { colour: '#231A12', width: 1.6, dash: [4, 2] },
      street: { colour: '#FFFFFF', width: 1.1, casing: '#A58F8A' },
      avenue: { colour: '#FFF3B8', width: 1.7, casing: '#8F7A6C' },
      road: { colour: '#FFC23D', width: 2.2, casing: '#5E4326' },
      highway: { colour: '#E0402F', width: 3.8, casing: '#5C1810' },
    },
    text: { ink: '#140F0A', faint: '#4D2C12', halo: '#FFFBE8' },
  },
};
