/** Prepares everything that the frames of one exercise share. */
import type { Exercise } from '@/domain/exercise/exercise';

import type { Demonstration } from '../demonstration';
import { fitCamera, type Camera } from './camera';
import { AMBIENT_LAYER, createPlaneShadow, type PlaneShadow } from './planeShadow';
import { createPropMesh } from './propMesh';
import { createShader } from './shading';
import { createFigure } from '../figure/figure';
import type { Color, SurfaceVertex } from '../figure/material';
import { poseFigure, type Figure } from '../figure/skinning';
import { getBounds, type Bounds } from '../math/vector';
import { EMPTY_MESH, mergeMeshes, type Mesh } from '../sdf/mesh';
import { createBindSkeleton } from '../skeleton/bindSkeleton';
import type { Skeleton } from '../skeleton/skeleton';

export interface Scene {
  demonstration: Demonstration;
  camera: Camera;
  bounds: Bounds;
  figure: Figure;
  propMesh: Mesh<SurfaceVertex>;
  /** Returns a coarse mesh of the posed figure and the prop, which casts the shadows. */
  createOccluder: (skeleton: Skeleton) => Mesh;
  /** Lit without shadow maps, which leave streaks on flat faces. */
  propColors: Color[];
  ambientShadow: PlaneShadow;
}

const OCCLUDER_CELL_SIZE_MM = 12;
const PROP_CELL_SIZE_MM = 7;

export function createScene(
  exercise: Exercise,
  demonstration: Demonstration,
  skeletons: readonly Skeleton[],
  cellSize: number,
): Scene {
  const { view, handShape, prop } = demonstration;
  const bindSkeleton = createBindSkeleton(skeletons);
  const appearance = {
    handShape,
    hasDumbbells: exercise.equipment === 'dumbbells',
    targetMuscles: exercise.muscles,
  };
  const coarseFigure = createFigure(bindSkeleton, appearance, OCCLUDER_CELL_SIZE_MM);
  const coarseProp = createPropMesh(prop, OCCLUDER_CELL_SIZE_MM);
  const createOccluder = (skeleton: Skeleton): Mesh =>
    mergeMeshes([poseFigure(coarseFigure, skeleton), coarseProp]);

  const framing = framePoses(demonstration, skeletons.map(createOccluder));
  const propMesh = createPropMesh(prop, PROP_CELL_SIZE_MM);
  return {
    ...framing,
    demonstration,
    figure: createFigure(bindSkeleton, appearance, cellSize),
    propMesh,
    propColors: propMesh.vertices.map(createShader(view, EMPTY_MESH, framing.bounds)),
    createOccluder,
  };
}

/** Returns `scene` with a camera that frames one pose and not the whole motion. */
export function frameSinglePose(scene: Scene, skeleton: Skeleton): Scene {
  return { ...scene, ...framePoses(scene.demonstration, [scene.createOccluder(skeleton)]) };
}

function framePoses(
  { view }: Demonstration,
  occluders: readonly Mesh[],
): Pick<Scene, 'camera' | 'bounds' | 'ambientShadow'> {
  const vertexSets = occluders.map(({ vertices }) => vertices);
  const points = vertexSets.flat().map(({ position }) => position);
  return {
    camera: fitCamera(view, points),
    bounds: getBounds(points),
    ambientShadow: createPlaneShadow(vertexSets, AMBIENT_LAYER),
  };
}
