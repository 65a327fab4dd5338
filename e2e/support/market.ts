import { button, field } from './fixtures.ts';

export async function fillAddress(page, then = 'Continue to payment') {
  const address = {
    'Full name': 'Ann Vale',
    'Street address': '12 Larch Row',
    City: 'Portland',
    'State or region': 'OR',
    'Postal code': '97201',
  };
  for (const [name, value] of Object.entries(address)) await field(page, name).fill(value);
  await button(page, then).click();
}

export async function ship(page) {
  await field(page, 'Carrier').fill('USPS');
  await field(page, 'Tracking number').fill('9400 1000');
  await button(page, 'Mark as shipped').click();
  await button(page, 'Correct the tracking').waitFor();
}

export async function receiveInto(page, collectionName) {
  await button(page, 'Mark as received').click();
  await button(page, 'Yes, received').click();
  await button(page, 'Collection: Choose').click();
  await button(page, collectionName, 'radio').click();
  await button(page, /^Add .*to my collection$/).click();
  await button(page, 'See it in my collection').waitFor();
}
