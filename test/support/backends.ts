import {createMemoryApi} from '../../dev/memory/api';
import {createMemory} from '../../dev/memory/memory';
import {createApiDriver, type ApiDriver} from './apiDriver';
import {startTestStack, type TestStack} from './testStack';

/** One real server for the enclosing tests, each of which starts on a new morning. */
export const realServer = (environment?) => {
  const stack = {} as TestStack;
  beforeAll(async () => {
    Object.assign(stack, await startTestStack(environment));
  });
  beforeEach(() => stack.nextMorning());
  afterAll(() => stack.stop());
  return stack;
};

const inMemory = () => {
  const driver = {} as ApiDriver;
  beforeEach(() => {
    const memory = createMemory();
    return Object.assign(
      driver,
      createApiDriver(createMemoryApi(memory), memory.callBackOffice),
    ).nextMorning();
  });
  return driver;
};

/** Runs one suite against both implementations of `Api`. */
export const onBothApis = (suite: (driver: ApiDriver) => void) => {
  describe('over HTTP', () => suite(realServer()));
  describe('in memory', () => suite(inMemory()));
};
