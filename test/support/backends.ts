import {createMemoryApi} from '../../dev/memory/api';
import {createMemory} from '../../dev/memory/memory';
import {sceneOn, type Scene} from './scene';
import {startTestWorld, type TestWorld} from './world';

/** One real server for the enclosing tests, each of which starts on a new morning. */
export const realServer = (environment?) => {
  const world = {} as TestWorld;
  beforeAll(async () => {
    Object.assign(world, await startTestWorld(environment));
  });
  beforeEach(() => world.nextMorning());
  afterAll(() => world.stop());
  return world;
};

const inMemory = () => {
  const scene = {} as Scene;
  beforeEach(() => {
    const memory = createMemory();
    return Object.assign(scene, sceneOn(createMemoryApi(memory), memory.office)).nextMorning();
  });
  return scene;
};

/** Runs one suite against both implementations of `Api`. */
export const onBothApis = (suite: (scene: Scene) => void) => {
  describe('over HTTP', () => suite(realServer()));
  describe('in memory', () => suite(inMemory()));
};
