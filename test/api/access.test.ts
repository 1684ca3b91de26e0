import { OPERATIONS } from '@handfast/core/api/routes';
import { ERROR_STATUS } from '@handfast/core/errors';
import { describe, expect, test } from 'vitest';
import { parseTable, startServerForFile } from '../support/fixtures';
import { buildAccessScenario } from './access-scenario';

// Expected HTTP status of every route for every caller, against one pending agreement.
// `link` is a guest before the code, `guest` a guest signer after it, and `other` a guest of another agreement.
// 422 means that access was granted and the agreement's state or the request's content was refused.
const ACCESS_TABLE = `
  operation          nobody stranger ineligible owner signer witness viewer revoked link guest other deleted
  getService         200    200      200        200   200    200     200    200     200  200   200   200
  requestSignInCode  200    200      200        200   200    200     200    200     200  200   200   200
  signIn             410    410      410        410   410    410     410    410     410  410   410   410
  confirmSignIn      401    410      410        410   410    410     410    410     401  401   401   401
  signOut            401    200      200        200   200    200     200    200     401  401   401   401
  getMe              401    200      200        200   200    200     200    200     401  401   401   401
  updateMe           401    200      200        200   200    200     200    200     401  401   401   401
  deleteMe           401    200      200        200   200    200     200    200     401  401   401   401
  confirmEligibility 401    200      200        200   200    200     200    200     401  401   401   401
  listPasskeys       401    200      200        200   200    200     200    200     401  401   401   401
  beginPasskey       401    200      403        200   200    200     200    200     401  401   401   401
  addPasskey         401    422      403        422   422    422     422    422     401  401   401   401
  removePasskey      401    404      404        200   404    404     404    404     401  401   401   401
  listSuggestions    401    200      403        200   200    200     200    200     401  401   401   401
  createAgreement    401    422      403        200   422    422     422    422     401  401   401   401
  listAgreements     401    200      403        200   200    200     200    200     401  401   401   401
  getAgreement       401    404      403        200   200    200     200    404     401  200   404   401
  deleteAgreement    401    404      403        422   403    403     403    404     401  403   404   401
  freeze             401    404      403        422   403    403     403    404     401  403   404   401
  listVersions       401    404      403        200   200    200     403    404     401  200   404   401
  getVersion         401    404      403        200   200    200     200    404     401  200   404   401
  getDiff            401    404      403        200   200    200     403    404     401  200   404   401
  send               401    404      403        422   403    403     403    404     401  403   404   401
  revise             401    404      403        200   403    403     403    404     401  403   404   401
  resume             401    404      403        422   403    403     403    404     401  403   404   401
  cancel             401    404      403        200   403    403     403    404     401  403   404   401
  decline            401    404      403        403   200    200     403    404     401  200   404   401
  disown             401    404      403        403   200    200     200    404     401  200   404   401
  getHistory         401    404      403        200   200    200     403    404     401  200   404   401
  listSignatures     401    404      403        200   200    200     403    404     401  200   404   401
  exportFile         401    404      403        200   200    200     403    404     401  200   404   401
  addParticipant     401    404      403        200   403    403     403    404     401  403   404   401
  updateParticipant  401    404      403        200   403    403     403    404     401  403   404   401
  removeParticipant  401    404      403        422   403    403     403    404     401  403   404   401
  resend             401    404      403        200   403    403     403    404     401  403   404   401
  revoke             401    404      403        200   403    403     403    404     401  403   404   401
  setOrder           401    404      403        422   403    403     403    404     401  403   404   401
  readLink           404    404      404        404   404    404     404    404     200  404   404   404
  renewLink          404    404      404        404   404    404     404    404     422  404   404   404
  disownLink         404    404      404        404   404    404     404    404     200  404   404   404
  startCeremony      401    404      403        403   200    200     403    404     401  401   401   401
  passCode           410    410      410        410   410    410     410    410     410  410   410   410
  abandon            401    401      401        401   401    401     401    401     401  200   200   401
  claimInvitation    401    422      403        422   422    422     422    422     401  401   401   401
  getCeremony        401    401      401        401   401    401     401    401     401  200   200   401
  declareEligibility 401    401      401        401   401    401     401    401     401  200   200   401
  challengePasskey   401    401      401        401   401    401     401    401     401  422   422   401
  assertPasskey      401    401      401        401   401    401     401    401     401  422   422   401
  skipPasskey        401    401      401        401   401    401     401    401     401  200   200   401
  reportDeviceAuth   401    401      401        401   401    401     401    401     401  422   422   401
  sign               401    401      401        401   401    401     401    401     401  200   422   401
  verify             200    200      200        200   200    200     200    200     200  200   200   200
  checkCopy          200    200      200        200   200    200     200    200     200  200   200   200
`;

/** The scenario is rebuilt after each of these. */
const MUTATING_OPERATIONS = new Set(
  `signOut deleteMe confirmEligibility removePasskey revise cancel decline disown updateParticipant resend revoke disownLink abandon sign`.split(
    ' ',
  ),
);

const server = await startServerForFile();
const rows = parseTable(ACCESS_TABLE);

test('every route has a row', () => {
  expect(rows.map(({ operation }) => operation).sort()).toEqual([...OPERATIONS].sort());
});

describe('status by caller', async () => {
  let scenario = await buildAccessScenario(server);

  test.each(rows)('$operation', async ({ operation, ...expectedStatuses }) => {
    const actualStatuses = {};
    // The owner goes last, because the owner's requests change what the others may do.
    const otherCallers = Object.keys(expectedStatuses).filter((caller) => caller !== 'owner');
    for (const caller of [...otherCallers, 'owner']) {
      const outcome = await scenario.sendRequest(caller, operation);
      actualStatuses[caller] = String(outcome === 'ok' ? 200 : ERROR_STATUS[outcome]);
    }
    if (MUTATING_OPERATIONS.has(operation)) scenario = await buildAccessScenario(server);
    expect(actualStatuses).toEqual(expectedStatuses);
  });
});
