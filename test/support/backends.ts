import {createMemoryApi} from '../../dev/memory/api';
import {createMemory} from '../../dev/memory/memory';
import {createApiDriver, type ApiDriver} from './apiDriver';
import {startTestStack, type TestStack} from './testStack';

/** Starts one server and database for the enclosing tests. The returned object is filled in `beforeAll`. */
export const setUpServer = (environment?) => {
  const stack = {} as TestStack;
  beforeAll(async () => {
    Object.assign(stack, await startTestStack(environment));
  });
  beforeEach(() => stack.resetToNextMorning());
  afterAll(() => stack.stop());
  return stack;
};

const setUpMemoryApi = () => {
  const driver = {} as ApiDriver;
  beforeEach(async () => {
    const memory = createMemory();
    Object.assign(
      driver,
      createApiDriver(createMemoryApi(memory), memory.callBackOffice),
    );
    await driver.resetToNextMorning();
  });
  return driver;
};

/** Runs `defineTests` against both implementations of `Api`. */
export const describeBothApis = (defineTests: (driver: ApiDriver) => void) => {
  describe('HTTP Api', () => defineTests(setUpServer()));
  describe('in-memory Api', () => defineTests(setUpMemoryApi()));
};
