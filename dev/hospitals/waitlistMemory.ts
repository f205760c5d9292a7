import {requireFound} from '../../domain/errors';
import {findBookingError} from '../../domain/hospitals/booking';
import type {hospitalEndpoints} from '../../domain/hospitals/endpoints';
import {getCancelDeadline} from '../../domain/hospitals/rules';
import type {WaitlistEntry} from '../../domain/hospitals/schemas';
import {
  findWaitlistError,
  getOfferExpiry,
} from '../../domain/hospitals/waitlist';
import type {Language} from '../../domain/language';
import {
  createOfferNotification,
  createStopNotifications,
  NOTIFICATIONS,
  toWaitlistRecipient,
} from '../../server/hospitals/notifications';
import type {NotificationTemplate} from '../../server/notifications/notifier';
import type {Handlers, Memory, MemoryUser} from '../memory/memory';
import type {HospitalState, MemoryEntry} from './memoryState';
import type {MemoryPatients} from './patientsMemory';

export const createMemoryWaitlist = (
  memory: Memory,
  state: HospitalState,
  patients: MemoryPatients,
) => {
  const {entries, clinics} = state;

  const listUserEntries = (user: MemoryUser) =>
    [...entries].filter(({patient}) => patient.userId === user.id);

  const toEntry = (entry: MemoryEntry, language: Language): WaitlistEntry => ({
    ...entry,
    ...state.getVisitDetails(entry, language),
    position:
      entry.status === 'waiting'
        ? state.listEntries(entry.slotId, 'waiting').indexOf(entry) + 1
        : undefined,
  });

  const notifyOwner = (
    {id, patient}: MemoryEntry,
    template: NotificationTemplate,
  ) =>
    memory.notify(template, toWaitlistRecipient({id, user_id: patient.userId}));

  const deleteIfEnded = (entry: MemoryEntry) => {
    const clinic = clinics.getClinic(entry.slotId);
    if (entry.patient.isRemoved) {
      entries.delete(entry);
    } else if (clinic.isStopped) {
      entries.delete(entry);
      notifyOwner(entry, createStopNotifications(clinic.date).waitlist);
    } else if (memory.clock.now() >= new Date(entry.expiresAt)) {
      entries.delete(entry);
      notifyOwner(
        entry,
        entry.status === 'offered'
          ? NOTIFICATIONS.offerExpired
          : NOTIFICATIONS.waitlistClosed,
      );
    }
  };

  const offerIfBookable = (entry: MemoryEntry) => {
    if (
      entry.status === 'waiting' &&
      !findBookingError(state.getBookingState(entry))
    ) {
      const expiresAt = getOfferExpiry(memory.clock.now());
      entry.status = 'offered';
      entry.expiresAt = expiresAt.toISOString();
      notifyOwner(entry, createOfferNotification(expiresAt));
    }
  };

  memory.onBeforeRequest(() => {
    entries.forEach(deleteIfEnded);
    entries.forEach(offerIfBookable);
  });

  return {
    joinWaitlist({slotId, patientId}, {user, language}) {
      const entry: MemoryEntry = {
        id: memory.generateId(),
        slotId,
        patient: patients.getPatient(user, patientId),
        status: 'waiting',
        expiresAt: getCancelDeadline(
          clinics.getClinic(slotId).date,
        ).toISOString(),
      };
      const existing = state.findEntry(entry);
      if (existing) {
        return toEntry(existing, language);
      }
      const otherEntries = [...entries]
        .filter(other => other.patient.idNumber === entry.patient.idNumber)
        .map(other => ({
          isVisible: other.patient.userId === user.id,
          isSameSlot: other.slotId === slotId,
        }));
      state.validateVisit(entry, bookingState =>
        findWaitlistError(bookingState, otherEntries),
      );
      entries.add(entry);
      return toEntry(entry, language);
    },

    listWaitlistEntries: (_, {user, language}) => ({
      items: listUserEntries(user).map(entry => toEntry(entry, language)),
    }),

    leaveWaitlist({id}, {user}) {
      entries.delete(
        requireFound(listUserEntries(user).find(entry => entry.id === id)),
      );
    },
  } satisfies Partial<Handlers<typeof hospitalEndpoints>>;
};
