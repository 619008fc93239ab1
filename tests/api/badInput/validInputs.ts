/** For each route with required fields, input that passes validation and reaches the handler. */
export function createValidInputs({ tenant, owner, idsBySegment, inputsByRoute }) {
  const listingId = idsBySegment.listings;
  const { identifier, password } = tenant;
  const stay = { startDate: '2027-12-01', periodCount: 1, guestCount: 1 };
  const bankAccount = { bankCode: '044', accountNumber: '0123456782' };
  const removal = { reason: 'It breaks our rules.' };

  return {
    ...inputsByRoute,
    'POST /auth/sign-up': { displayName: 'Chidi Eze', identifier: 'chidi@example.com', password },
    'POST /auth/sign-in': { identifier, password },
    'POST /auth/refresh': { refreshToken: 'unknown' },
    'POST /auth/sign-out': { refreshToken: 'unknown' },
    'POST /auth/reset-code': { identifier },
    'POST /auth/reset-password': { identifier: owner.email, code: '123456', newPassword: password },
    'PUT /me/email': { identifier, password },
    'PUT /me/phone': { identifier: '08031234567', password },
    'PUT /me/password': { password, newPassword: password },
    'PATCH /me/push-preferences': { category: 'messages', isEnabled: false },
    'POST /me/push-tokens': { token: 'device-token' },
    'GET /locations': { query: 'Ikeja' },
    'GET /search/map': { north: 7, south: 6, east: 4, west: 3 },
    'GET /search/count': {
      latitude: 6.6,
      longitude: 3.3,
      startDate: '2027-03-01',
      endDate: '2027-03-04',
    },
    'GET /home': { latitude: 6.6, longitude: 3.3 },
    'POST /saved-searches': { query: 'Yaba' },
    'GET /listings/:id/quote': stay,
    'POST /bookings': { ...stay, listingId, expectedTotalKobo: 210_000_00 },
    'GET /earnings/export': { period: '2027-02' },
    'PUT /payout-account': { ...bankAccount, password },
    'POST /payout-account/resolve': bankAccount,
    'POST /conversations': { listingId },
    'POST /inspections': { listingId, date: '2027-02-04', hour: 10 },
    'POST /rental-requests': { type: 'apartment', locationId: 553, budgetKobo: 500_000_00 },
    'POST /rental-requests/:id/responses': { message: 'I have a flat there.' },
    'POST /tickets': { subject: 'My receipt', body: 'Where can I find it?' },
    'POST /reports': { targetType: 'listing', targetId: listingId, reason: 'scam' },
    'POST /delete-my-data': { identifier: owner.identifier, password: owner.password },
    'POST /admin/listings/:id/verify': { revision: 1 },
    'POST /admin/listings/:id/reject': { ...removal, revision: 1 },
    'POST /admin/listings/:id/take-down': removal,
    'POST /admin/tickets/:id/messages': { body: 'We are checking.' },
    'POST /admin/lookup': { query: identifier },
    'POST /admin/users/:id/suspend': { reason: 'fraud' },
    'POST /admin/bookings/:id/refund': { refundKobo: 5_000_00 },
    'POST /admin/reviews/:id/hide': removal,
    'POST /admin/rental-requests/:id/take-down': removal,
  };
}
