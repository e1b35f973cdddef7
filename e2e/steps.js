import { expect } from '@playwright/test';

// Screens lower in the stack stay in the page, hidden.
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const cards = (page) => page.getByTestId('activity-card').filter({ visible: true });

export async function signIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Password')).toBeHidden();
}

export async function openAs(page, traveller, path) {
  await page.goto(path);
  await button(page, 'Sign in to see everyone').click();
  await signIn(page, traveller);
}

export async function register(page) {
  await button(page, 'New here? Create an account').click();
  await field(page, 'Email').fill('nina@example.com');
  await field(page, 'Password').fill('a long test password');
  await button(page, 'Create account').click();
}

export async function choosePlace(page, opener, city) {
  await button(page, opener).click();
  await field(page, 'Search places').fill(city);
  await page
    .getByRole('button', { name: new RegExp(`^${city}, `) })
    .first()
    .click();
  await expect(field(page, 'Search places')).toBeHidden();
}

export async function fillProfile(page) {
  await field(page, 'Name').fill('Nina');
  await choosePlace(page, 'Home city', 'Lisbon');
  for (const name of ['Hiking', 'Food', 'Music']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('radio', { name: 'Backpacker' }).click();
}

export async function chooseNextMonth(page, opener, time) {
  await button(page, opener).click();
  await page.getByTestId('calendar.header.rightArrow').click();
  await page.getByTestId(/^calendar\.day_.*-15$/).click();
  await page.getByLabel('Time', { exact: true }).selectOption(time);
  await button(page, 'Done').click();
  await expect(page.getByTestId('calendar')).toBeHidden();
}
