import {runPayment} from './payment';

const payAccount = async (context, resident, {type, accountNo}, amountFen) => {
  const {bills} = resident.api;
  const account = await bills.addAccount(
    {type, accountNo},
    {expectedErrors: ['bill_account_limit', 'too_many_tries']},
  );
  if (!account) {
    return;
  }
  const {id} = account;
  await runPayment(context, resident, {purpose: 'bill', refId: id, amountFen});
  if (context.random.chance(0.2)) {
    // A repeated DELETE answers 404.
    await bills.removeAccount({id}, {expectedErrors: ['not_found']});
  }
};

/** A utility issues one bill. One resident pays it, or two try at the same moment. */
export const runBill = async context => {
  const {random, partners, residents, scenarioIndex} = context;
  const resident = random.pick(residents);
  const payers = random.chance(0.3)
    ? [resident, residents[resident.relativeIndex]]
    : [resident];
  const bill = await partners.setBill({
    type: random.pick(['water', 'gas', 'cable']),
    accountNo: String(scenarioIndex).padStart(10, '0'),
    dueFen: random.between(1, 50_000),
  });
  await Promise.all(
    payers.map(payer => payAccount(context, payer, bill, bill.dueFen)),
  );
};

/** A carrier accepts any number of top-ups, so only the server can prevent a double credit. */
export const runTopUp = async context => {
  const {random, partners, residents, scenarioIndex} = context;
  const account = await partners.setBill({
    type: 'mobile',
    accountNo: String(13_900_000_000 + scenarioIndex),
    dueFen: 0,
  });
  const amountFen = random.pick([3000, 5000, 10_000, 20_000]);
  await payAccount(context, random.pick(residents), account, amountFen);
};
