export const LONG_CONTACT_NAME = {
  firstName: 'Maximiliana-Wilhelmina',
  lastName: 'Featherstonehaugh-Cholmondeley',
};
export const LONG_BUSINESS_NAME = 'Featherstonehaugh & Daughters International Wedding Films';
export const LONG_TEMPLATE_NAME =
  'Thank you for choosing us for your three-day destination wedding in the Scottish Highlands';
export const UNBROKEN_TEXT = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';
