import { expect } from '@playwright/test';
import { join } from 'node:path';
import type { AdminConsole } from './adminConsole';
import { REPOSITORY_ROOT } from './test';

// Each step creates one record through its form, and needs the records of the steps above it.

const PHOTO_PATH = join(REPOSITORY_ROOT, 'apps/mobile/assets/illustrations/noodles.png');

export const MALL_NAME = 'Pasyal Bay City';
export const BRAND_NAME = 'Pancit Palasyo';
export const PRODUCT_NAME = 'Pancit canton';
export const STAFF_AUTH_ID = '+639185550101';

async function submitForm(admin: AdminConsole, noun: string) {
  await admin.clickButton(`Add ${noun}`);
  // The URL changes first, and until the form is gone it blocks the next navigation.
  await expect(admin.page.locator('form')).toHaveCount(0);
}

export async function addMall(admin: AdminConsole) {
  await admin.clickLink('Malls');
  await admin.clickLink('New mall');
  await admin.fillFields({
    Name: MALL_NAME,
    City: 'Pasay',
    Region: 'Metro Manila',
    Latitude: '14.535',
    Longitude: '120.982',
  });
  await submitForm(admin, 'mall');
}

export async function addBrand(admin: AdminConsole) {
  await admin.clickLink('Brands');
  await admin.clickLink('New brand');
  await admin.fillFields({ Name: BRAND_NAME, 'Brand color': '#B45309' });
  await submitForm(admin, 'brand');
}

export async function addStore(admin: AdminConsole) {
  await admin.clickLink('Stores');
  await admin.clickLink('New store');
  await expect(admin.getByRole('heading', 'New store')).toBeVisible();
  await admin.chooseOption('Mall', MALL_NAME);
  await admin.chooseOption('Brand', BRAND_NAME);
  await admin.chooseOption('Category', 'Food');
  await submitForm(admin, 'store');
}

/** The product costs ₱249.50, is same-day eligible and has a stock of 20. */
export async function addProduct(admin: AdminConsole) {
  await admin.clickLink('Products');
  await admin.clickLink('New product');
  await admin.fillFields({ Name: PRODUCT_NAME, SKU: 'CANTON', Price: '249.50', Stock: '20' });
  await admin.chooseOption('Store', BRAND_NAME);
  await admin.page.locator('input[type="file"]').setInputFiles(PHOTO_PATH);
  await expect(admin.getByRole('img', 'image 1')).toBeVisible();
  await submitForm(admin, 'product');
}

export async function addCoupon(admin: AdminConsole) {
  await admin.clickLink('Coupons');
  await admin.clickLink('New coupon');
  await admin.fillFields({
    Discount: '20',
    'Maximum discount': '100',
    'Discount on': 'your meal',
    'Valid from': '2027-01-01',
    'Valid until': '2027-01-31',
    Quantity: '500',
  });
  await admin.chooseOption('Brand', BRAND_NAME);
  await admin.chooseOption('Category', 'Dining');
  await submitForm(admin, 'coupon');
}

export async function addEvent(admin: AdminConsole) {
  await admin.clickLink('Events');
  await admin.clickLink('New event');
  await admin.fillFields({
    Title: 'Noodle Festival',
    Venue: 'Main Atrium',
    Starts: '2027-01-16T15:00',
    Capacity: '200',
  });
  await admin.chooseOption('Mall', MALL_NAME);
  await submitForm(admin, 'event');
}

/** Also creates the post's community. */
export async function addPost(admin: AdminConsole) {
  await admin.clickLink('Communities');
  await admin.clickLink('New community');
  await admin.fillFields({ Name: 'Food Trippers' });
  await submitForm(admin, 'community');

  await admin.getByRole('tab', 'Posts').click();
  await admin.clickLink('New post');
  await admin.fillFields({ Text: 'Ten kitchens, one atrium. Come hungry!' });
  await admin.chooseOption('Community', 'Food Trippers');
  await admin.chooseOption('Linked event', 'Noodle Festival');
  await submitForm(admin, 'post');
}

export async function addStaffMember(admin: AdminConsole) {
  await admin.clickLink('Staff');
  await admin.clickLink('New staff member');
  await admin.fillFields({ Name: 'Jun Cruz', 'Mobile number or email': STAFF_AUTH_ID });
  await admin.chooseOption('Store', BRAND_NAME);
  await submitForm(admin, 'staff member');
}
