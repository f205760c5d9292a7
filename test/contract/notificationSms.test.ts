import {createApplicant} from '../support/applications';
import {describeBothApis} from '../support/backends';
import {waitUntil} from '../support/waitUntil';

describeBothApis(driver => {
  test('a supplement request is also sent by SMS', async () => {
    const applicant = await createApplicant(driver);

    await applicant.createApplication('supplement_requested');

    await waitUntil(async () =>
      expect(await driver.getMessages(applicant.phone)).toEqual([
        expect.stringContaining('需要补充材料'),
      ]),
    );
  });
});
