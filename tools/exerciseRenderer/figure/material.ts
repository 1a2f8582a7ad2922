import { lerp, smoothstep } from '../math/scalar';
import { lerpVector } from '../math/vector';
import type { Vertex } from '../sdf/mesh';

export type Color = [red: number, green: number, blue: number];

export interface Material {
  /** Linear reflectance in 0..1. */
  albedo: Color;
  /** Strength of the specular highlight in 0..1. */
  gloss: number;
}

export interface SurfaceVertex extends Vertex {
  material: Material;
}

/** Masks in 0..1 for a target muscle and for the line between two muscles. */
export interface MuscleCoverage {
  highlight: number;
  groove: number;
}

/** Half the width over which one material fades into the next. */
const EDGE_SOFTNESS_MM = 2.5;
export const GAMMA = 2.2;
export const MAXIMUM_CHANNEL_VALUE = 255;

export const MATERIALS = {
  skin: createMaterial([0xc3, 0xc6, 0xcd], 1),
  targetMuscle: createMaterial([0xff, 0x6b, 0x3d], 1),
  shorts: createMaterial([0x41, 0x48, 0x59], 0.35),
  hair: createMaterial([0x56, 0x5c, 0x6a], 0.3),
  shoe: createMaterial([0x48, 0x50, 0x64], 0.5),
  sole: createMaterial([0xf4, 0xf5, 0xf7], 0.5),
  iron: createMaterial([0x4b, 0x51, 0x61], 0.8),
  steel: createMaterial([0xc8, 0xcc, 0xd4], 0.8),
  furniture: createMaterial([0xa9, 0xb4, 0xcb], 0),
  wall: createMaterial([0xe2, 0xe9, 0xf6], 0),
};

export function mixMaterials(start: Material, end: Material, fraction: number): Material {
  if (fraction === 0) return start;
  return {
    albedo: lerpVector(start.albedo, end.albedo, fraction),
    gloss: lerp(start.gloss, end.gloss, fraction),
  };
}

/** Converts a depth inside a region, negative outside it, to a soft-edged mask in 0..1. */
export function getCoverage(depth: number): number {
  return smoothstep(-EDGE_SOFTNESS_MM, EDGE_SOFTNESS_MM, depth);
}

function createMaterial([red, green, blue]: Color, gloss: number): Material {
  return { albedo: [decodeGamma(red), decodeGamma(green), decodeGamma(blue)], gloss };
}

function decodeGamma(channel: number): number {
  return (channel / MAXIMUM_CHANNEL_VALUE) ** GAMMA;
}
