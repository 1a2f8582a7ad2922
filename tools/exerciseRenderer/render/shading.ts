/** A studio rig of key, fill, rim and sky light that turns with the camera. */
import { vec3 } from 'gl-matrix';

import type { View } from '../demonstration';
import { createAreaLight, getIrradiance, type LightCone } from './areaLight';
import { GAMMA, MAXIMUM_CHANNEL_VALUE, type Color, type SurfaceVertex } from '../figure/material';
import { clamp, lerp, smoothMin } from '../math/scalar';
import { rotateVector, rotateX, rotateY } from '../math/transform';
import { add, normalize, type Bounds, type Vector } from '../math/vector';
import type { Mesh } from '../sdf/mesh';

/** Returns the sRGB colour of a vertex, with channels in 0..255. */
export type Shader = (vertex: SurfaceVertex) => Color;

/** Relative to a level camera: +x is to its right and +z is towards it. */
const DIRECTIONS = {
  high: [-0.62, 0.72, 0.48],
  low: [-0.5, 0.4, 0.76],
  fill: [0.8, 0.05, 0.55],
  rim: [0.75, 0.4, -0.6],
} satisfies Record<string, Vector>;
const SKY_CONE: LightCone = { axis: [0, 1, 0], halfAngle: 125, sampleCount: 32 };
const KEY_CONE = { halfAngle: 20, sampleCount: 12 };
const INTENSITY = {
  minimum: 0.05,
  sky: 0.26,
  zenith: 0.07,
  fill: 0.18,
  key: 0.82,
  rim: 0.5,
  rimSheen: 0.07,
  specular: 0.16,
};
const AMBIENT_TINT: Color = [0.94, 0.98, 1.07];
const KEY_TINT: Color = [1.03, 1, 0.96];
/** Sky light at the silhouette. Darkening it separates the figure from the light backdrop. */
const SILHOUETTE_SKY_FRACTION = 0.55;
/** Keeps the occlusion ratio stable on surfaces that face away from the sky. */
const OCCLUSION_EPSILON = 0.002;
const SPECULAR_EXPONENT = 24;
const RIM_EXPONENT = 1.5;
const HIGHLIGHT_ROLL_OFF = 0.2;

export function createShader(view: View, occluder: Mesh, sceneBounds: Bounds): Shader {
  const orientLight = (direction: Vector): Vector =>
    rotateVector(rotateY(view.azimuth), normalize(direction));
  const toKey = orientLight(DIRECTIONS[view.keyLight ?? 'high']);
  const toFill = orientLight(DIRECTIONS.fill);
  const toRim = orientLight(DIRECTIONS.rim);
  const toCamera = orientLight(rotateVector(rotateX(-view.elevation), [0, 0, 1]));
  const halfway = normalize(add(toKey, toCamera));
  const skyLight = createAreaLight(SKY_CONE, occluder, sceneBounds);
  const keyLight = createAreaLight({ axis: toKey, ...KEY_CONE }, occluder, sceneBounds);

  return (vertex) => {
    const { normal, material } = vertex;
    const { received, unshadowed } = getIrradiance(skyLight, vertex);
    const skyVisibility = (received + OCCLUSION_EPSILON) / (unshadowed + OCCLUSION_EPSILON);
    const facing = getCosine(normal, toCamera);
    const sky =
      (INTENSITY.sky + INTENSITY.zenith * normal[1]) * lerp(SILHOUETTE_SKY_FRACTION, 1, facing);
    const fill = INTENSITY.fill * getCosine(normal, toFill);
    const ambient = INTENSITY.minimum + skyVisibility * (sky + fill);
    const key = getIrradiance(keyLight, vertex).received;
    const rim = skyVisibility * getCosine(normal, toRim) * (1 - facing) ** RIM_EXPONENT;
    const specular = material.gloss * key * getCosine(normal, halfway) ** SPECULAR_EXPONENT;
    const sheen = INTENSITY.specular * specular + INTENSITY.rimSheen * rim;

    const color: Color = [0, 0, 0];
    for (const channel of [0, 1, 2] as const) {
      const diffuse =
        ambient * AMBIENT_TINT[channel] +
        INTENSITY.key * key * KEY_TINT[channel] +
        INTENSITY.rim * rim;
      const radiance = smoothMin(material.albedo[channel] * diffuse + sheen, 1, HIGHLIGHT_ROLL_OFF);
      color[channel] = MAXIMUM_CHANNEL_VALUE * radiance ** (1 / GAMMA);
    }
    return color;
  };
}

function getCosine(normal: Vector, direction: Vector): number {
  return clamp(vec3.dot(normal, direction), 0, 1);
}
