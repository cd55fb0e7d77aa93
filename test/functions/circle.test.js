import { Timestamp } from 'firebase-admin/firestore';
import { generateInviteCode } from '../../functions/circle/generateInviteCode.js';
import * as circleFunctions from '../../functions/circle/index.js';
import { removeUserFromCircles } from '../../functions/circle/removeUserFromCircles.js';
import { callFunction } from '../../src/core/firebase.js';
import { readDocument, seedCircle, seedShare } from '../helpers/circleFixtures.js';
import { createAccount, getAdminFirestore } from '../helpers/emulatorAdmin.js';
import { createClient, deleteClients } from '../helpers/emulatorClient.js';
import { ORIGIN } from '../helpers/fixtures.js';
import { waitUntil } from '../helpers/waitUntil.js';

jest.mock('../../functions/circle/generateInviteCode.js', () => ({
  generateInviteCode: jest.fn(
    jest.requireActual('../../functions/circle/generateInviteCode.js').generateInviteCode,
  ),
}));

// The handlers run in this process, against the Firestore emulator. The Functions emulator would
// start one process for each simultaneous request.
const runFunction = (account, functionName, data) =>
  circleFunctions[functionName].run({ auth: { uid: account.uid }, data });

const createAccounts = (count) =>
  Promise.all(Array.from({ length: count }, (_, index) => createAccount(`Member ${index}`)));

const expectRefusal = (promise, reason) =>
  expect(promise).rejects.toMatchObject({ details: { reason } });

let owner, member, outsider, circleId, code;
const readCircle = () => readDocument(`circles/${circleId}`);
const readShare = ({ uid }) => readDocument(`locationShares/${circleId}_${uid}`);

beforeEach(async () => {
  [owner, member, outsider] = await createAccounts(3);
  ({ circleId, code } = await seedCircle([owner, member]));
});
afterAll(deleteClients);

describe('createCircle and renameCircle', () => {
  test('makes the caller the owner and only member', async () => {
    const result = await callFunction(await createClient(outsider), 'createCircle', {
      name: ' Crew ',
    });

    expect(await readDocument(`circles/${result.circleId}`)).toEqual({
      name: 'Crew',
      ownerId: outsider.uid,
      memberIds: [outsider.uid],
      memberNames: { [outsider.uid]: outsider.displayName },
      inviteCode: null,
      inviteExpiresAt: null,
    });
  });

  test('refuses a guest', async () => {
    const call = callFunction(await createClient(), 'createCircle', { name: 'Crew' });
    await expect(call).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });

  test.each(['  ', 'x'.repeat(41), null])('refuses the name %p', async (name) => {
    const call = runFunction(outsider, 'createCircle', { name });
    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('creates one circle for two simultaneous calls', async () => {
    const results = await Promise.allSettled(
      ['A', 'B'].map((name) => runFunction(outsider, 'createCircle', { name })),
    );
    expect(results.map(({ reason }) => reason?.details.reason).sort()).toEqual([
      'inAnotherCircle',
      undefined,
    ]);
  });

  test('renames for the owner', async () => {
    await runFunction(owner, 'renameCircle', { circleId, name: 'Crew' });
    expect((await readCircle()).name).toBe('Crew');
  });

  test('refuses a rename by another member', () =>
    expectRefusal(runFunction(member, 'renameCircle', { circleId, name: 'Crew' }), 'notOwner'));
});

test('copies a changed display name into the circle', async () => {
  await getAdminFirestore().doc(`users/${member.uid}`).update({ displayName: 'Jo' });

  await waitUntil(async () => (await readCircle()).memberNames[member.uid] === 'Jo');

  expect((await readCircle()).memberNames).toEqual({
    [owner.uid]: owner.displayName,
    [member.uid]: 'Jo',
  });
});

describe('createInvite', () => {
  test('stores a code that is valid for 48 hours', async () => {
    const invite = await runFunction(member, 'createInvite', { circleId });

    const { inviteCode, inviteExpiresAt } = await readCircle();
    expect(inviteCode).toBe(invite.code);
    expect((inviteExpiresAt.toMillis() - Date.now()) / 3_600_000).toBeCloseTo(48, 1);
  });

  test('never reuses the code of another circle', async () => {
    const otherInvite = await seedCircle([outsider]);
    generateInviteCode.mockReturnValueOnce(otherInvite.code);

    const invite = await runFunction(owner, 'createInvite', { circleId });

    expect(invite.code).not.toBe(otherInvite.code);
  });

  test('cancels the previous code', async () => {
    await runFunction(owner, 'createInvite', { circleId });
    await expectRefusal(runFunction(outsider, 'redeemInvite', { code }), 'codeExpired');
  });

  test('refuses an outsider', () =>
    expectRefusal(runFunction(outsider, 'createInvite', { circleId }), 'notMember'));
});

describe.each(['previewInvite', 'redeemInvite'])('%s refuses', (functionName) => {
  test('an unknown code', () =>
    expectRefusal(runFunction(outsider, functionName, { code: '000000' }), 'unknownCode'));

  test('a member', () =>
    expectRefusal(runFunction(member, functionName, { code }), 'alreadyMember'));

  test('a code older than 48 hours', async () => {
    const invite = await seedCircle(await createAccounts(1), { inviteAgeHours: 48.01 });
    await expectRefusal(runFunction(outsider, functionName, invite), 'codeExpired');
  });

  test('a full circle', async () => {
    const invite = await seedCircle(await createAccounts(12));
    await expectRefusal(runFunction(outsider, functionName, invite), 'circleFull');
  });

  test('a valid code after 10 failures', async () => {
    for (let index = 0; index < 10; index += 1) {
      await expectRefusal(runFunction(outsider, functionName, { code: '000000' }), 'unknownCode');
    }
    await expectRefusal(runFunction(outsider, functionName, { code }), 'tooManyAttempts');
  });
});

describe('joining', () => {
  test('previews the members without joining', async () => {
    expect(await runFunction(outsider, 'previewInvite', { code })).toEqual({
      circleName: 'Family',
      memberNames: [owner.displayName, member.displayName],
    });
    expect((await readCircle()).memberIds).toHaveLength(2);
  });

  test('accepts a code in lower case with spaces', async () => {
    await runFunction(outsider, 'redeemInvite', { code: [...code.toLowerCase()].join(' ') });

    expect(await readCircle()).toMatchObject({
      memberIds: [owner.uid, member.uid, outsider.uid],
      memberNames: { [outsider.uid]: outsider.displayName },
    });
  });

  test('accepts a code after the failure window has ended', async () => {
    await getAdminFirestore()
      .doc(`inviteAttempts/${outsider.uid}`)
      .set({ failureCount: 10, expiresAt: Timestamp.fromMillis(Date.now() - 1) });
    expect(await runFunction(outsider, 'redeemInvite', { code })).toEqual({ circleId });
  });

  test('refuses a member of another circle who has not agreed to leave it', async () => {
    await seedCircle([outsider]);
    await expectRefusal(runFunction(outsider, 'redeemInvite', { code }), 'inAnotherCircle');
  });

  test('leaves the replaced circle', async () => {
    const invite = await seedCircle([outsider]);
    await runFunction(member, 'redeemInvite', { code: invite.code, replacedCircleId: circleId });
    expect((await readCircle()).memberIds).toEqual([owner.uid]);
  });

  test('leaves exactly 12 members after 20 simultaneous joins', async () => {
    const accounts = await createAccounts(20);

    const results = await Promise.allSettled(
      accounts.map((account) => runFunction(account, 'redeemInvite', { code })),
    );

    const { memberIds, memberNames } = await readCircle();
    expect(memberIds).toHaveLength(12);
    expect(Object.keys(memberNames)).toHaveLength(12);
    expect(results.filter(({ reason }) => reason).map(({ reason }) => reason.details)).toEqual(
      Array(10).fill({ reason: 'circleFull' }),
    );
  }, 180_000);
});

describe('leaving and removal', () => {
  test('passes ownership on and deletes the name and share of an owner who leaves', async () => {
    await seedShare(circleId, owner.uid, { position: ORIGIN });

    await runFunction(owner, 'leaveCircle', { circleId });

    const { ownerId, memberIds, memberNames } = await readCircle();
    expect([ownerId, ...memberIds, ...Object.keys(memberNames)]).toEqual(Array(3).fill(member.uid));
    expect(await readShare(owner)).toBeUndefined();
  });

  test('deletes an empty circle, whose code becomes unknown', async () => {
    await runFunction(member, 'leaveCircle', { circleId });
    await runFunction(owner, 'leaveCircle', { circleId });

    expect(await readCircle()).toBeUndefined();
    await expectRefusal(runFunction(outsider, 'redeemInvite', { code }), 'unknownCode');
  });

  test('refuses leaving for an outsider', () =>
    expectRefusal(runFunction(outsider, 'leaveCircle', { circleId }), 'notMember'));

  test('deletes the share of a removed member and cancels the code', async () => {
    await seedShare(circleId, member.uid, { position: ORIGIN });

    await runFunction(owner, 'removeMember', { circleId, memberId: member.uid });

    expect(await readCircle()).toMatchObject({ memberIds: [owner.uid], inviteCode: null });
    expect(await readShare(member)).toBeUndefined();
    await expectRefusal(runFunction(member, 'redeemInvite', { code }), 'codeExpired');
  });

  test('refuses a removal by another member', () =>
    expectRefusal(
      runFunction(member, 'removeMember', { circleId, memberId: owner.uid }),
      'notOwner',
    ));

  test('refuses to remove the owner or an outsider', async () => {
    for (const { uid: memberId } of [owner, outsider]) {
      const call = runFunction(owner, 'removeMember', { circleId, memberId });
      await expectRefusal(call, 'unknownMember');
    }
  });

  test('removeUserFromCircles can be repeated', async () => {
    await seedShare(circleId, owner.uid, { position: ORIGIN });

    await removeUserFromCircles(owner.uid);
    await removeUserFromCircles(owner.uid);

    expect(await readCircle()).toMatchObject({ ownerId: member.uid, memberIds: [member.uid] });
    expect(await readShare(owner)).toBeUndefined();
  });
});
