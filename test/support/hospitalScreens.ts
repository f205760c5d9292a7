import {formatDate} from '../../domain/dateFormats';
import {formatMoney} from '../../domain/money';

let lastFeeFen = 6000;

/** Returns a fee that no other slot has, which identifies a slot's row. */
export const generateUniqueFee = () => (lastFeeFen += 100);

export const matchDayButton = (slot, language = 'en') =>
  new RegExp(`^${formatDate(slot.date, 'day', language)},`);

export const matchSlotButton = (label, slot) =>
  new RegExp(`^${label} .*${formatMoney(slot.feeFen)}$`);

/** Navigates from the hospital list to the slot picker in Chromium. */
export const openSlotPicker = async (app, department = 'General Practice') => {
  await app.tapRow('First People’s Hospital');
  await app.tapRow(department);
  await app.tapControl('See all doctors’ times');
};

export const tapSlot = async (app, label, slot) => {
  await app.tapControl(matchDayButton(slot, app.language), 'radio');
  await app.tapControl(matchSlotButton(label, slot));
};
