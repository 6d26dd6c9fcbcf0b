import { addDays } from 'date-fns/addDays';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { createDisk } from '../../dev/standIns/disk';
import { createPurchaseStandIn } from '../../dev/standIns/purchase';
import { createCatalogue } from '../../src/catalogue/catalogue';
import { encode } from '../../src/store/storage/format';
import { testContent } from './content';

/** A learner past first run, on 10 March 2027. */
export const LEARNER = {
  profile: {
    name: 'Learner',
    avatarId: 1,
    dailyGoalXp: 20,
    reminderTime: null,
    createdAt: '2027-03-01T12:00:00.000Z',
  },
  activeCourse: { courseId: 'physics' },
};

/** Device services that a test controls. The disk outlives the app, as a phone's does. */
export function createPhone(records = {}) {
  const disk = createDisk();
  disk.open('cometry').setMany(encode(records));
  const clockListeners = new Set();
  const generator = mersenne(1);

  const phone = {
    disk,
    now: new Date(2027, 2, 10, 12),
    online: true,
    mayNotify: true,
    reminder: null,
    stored: key => JSON.parse(disk.stores.cometry.get(key) ?? 'null'),
    attempts: () =>
      [...(disk.stores['cometry-attempts']?.values() ?? [])].map(it =>
        JSON.parse(it),
      ),
    tick: (cause = 'minute') =>
      clockListeners.forEach(listener => listener(cause)),
    passDays(days) {
      phone.now = addDays(phone.now, days);
    },
    passMinutes(minutes) {
      phone.now = new Date(phone.now.getTime() + minutes * 60_000);
    },
    fillStorage(full = true) {
      disk.before = ({ writes }) => {
        if (full && writes) {
          throw new Error('database or disk is full');
        }
      };
    },
    services: {
      catalogue: createCatalogue(testContent),
      openStorage: disk.open,
      purchase: createPurchaseStandIn(),
      haptic: jest.fn(),
      share: jest.fn(async () => {}),
      random: () => uniformFloat64(generator),
      clock: {
        now: () => phone.now,
        subscribe(listener) {
          clockListeners.add(listener);
          return () => clockListeners.delete(listener);
        },
      },
      network: {
        subscribe(listener) {
          listener(phone.online);
          return () => {};
        },
      },
      reminders: {
        isAllowed: async () => phone.mayNotify,
        askPermission: async () => phone.mayNotify,
        schedule: async first => (phone.reminder = first),
        cancel: async () => (phone.reminder = null),
      },
    },
  };
  return phone;
}

/** The records of open misses, due on 10 March unless `item` says otherwise. */
export function missesOf(questionIds, item = {}, miss = {}) {
  const table = row =>
    Object.fromEntries(
      questionIds.map(id => [id.replace(/\.\d+$/, ''), row(id)]),
    );
  return {
    reviewItem: table(questionId => ({
      questionId,
      intervalDays: 1,
      ease: 2.5,
      dueDate: '2027-03-10',
      reps: 0,
      ...item,
    })),
    miss: table(() => ({
      missedAt: '2027-03-09T12:00:00.000Z',
      answer: null,
      lapses: 0,
      reviewed: false,
      learnedOn: null,
      ...miss,
    })),
  };
}
