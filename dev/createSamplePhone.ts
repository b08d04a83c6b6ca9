import { FakeClock } from '../test/fakes/FakeClock';
import { FakePhone } from '../test/fakes/FakePhone';
import { samplingHasher } from '../test/fakes/samplingHasher';

export const SAMPLE_DIRECTORIES = ['DCIM/Camera', 'Documents', 'Recordings'];
export const TEST_LOGINS = ['tester@example.com', 'second.tester@example.com'];

const SIZES_BY_PATH: Record<string, number> = {
  'DCIM/Camera/VID_20270110_184512.mp4': 168_000_000,
  'Documents/Lease.pdf': 2_400_000,
  'Documents/Passport scan.jpg': 3_100_000,
  'Documents/Budget 2027.xlsx': 84_000,
  'Documents/Receipts/2026/Laptop.pdf': 310_000,
  'Documents/Receipts/2026/Bike repair.pdf': 122_000,
  'Documents/Receipts/Train tickets.pdf': 96_000,
  'Documents/Work/Contracts/Offer (signed).pdf': 1_200_000,
  'Documents/Work/Notes.txt': 4200,
  'Documents/Work/cache/preview-1.tmp': 52_000,
  'Documents/Work/cache/preview-2.tmp': 48_000,
  'Recordings/Lecture 11.m4a': 21_000_000,
  'Recordings/Lecture 12.m4a': 24_500_000,
  'Recordings/Song idea.m4a': 900_000,
};
const PHOTO_COUNT = 42;
const THUMBNAIL_COUNT = 6;

/** A phone with typical content, whose first backup takes about half a minute. */
export function createSamplePhone(
  clock = new FakeClock(Date.parse('2027-01-11T09:41Z')),
): FakePhone {
  const phone = new FakePhone(samplingHasher, clock);
  phone.network.bytesPerSecond = 6_000_000;
  for (const [path, size] of Object.entries(SIZES_BY_PATH)) phone.fileSystem.writeFile(path, size);
  for (let index = 0; index < PHOTO_COUNT; index++) takePhoto(phone);
  for (let index = 0; index < THUMBNAIL_COUNT; index++) {
    phone.fileSystem.writeFile(`DCIM/Camera/cache/thumbnail-${index + 1}.jpg`, 30_000);
  }
  return phone;
}

export function takePhoto({ fileSystem }: FakePhone): void {
  const number = fileSystem.files.size;
  fileSystem.writeFile(
    `DCIM/Camera/IMG_${4000 + number}.jpg`,
    2_200_000 + ((number * 370_001) % 2_400_000),
  );
}
