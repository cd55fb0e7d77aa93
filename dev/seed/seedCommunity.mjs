import { readFileSync } from 'node:fs';
import { findIslandPath, findPlace } from '../../test/fakes/wayGraph.js';
import { storePost } from '../../test/helpers/postFixtures.js';
import { TEST_LOGINS } from '../testLogins.js';
import { COMMUNITY_POSTS } from './communityPosts.js';

const HOUR_MS = 3600_000;

export async function seedCommunity({ firestore, island }) {
  for (const { authorId, ageHours, placeName, path, photoNames, ...text } of COMMUNITY_POSTS) {
    await storePost(firestore, {
      ...text,
      author: TEST_LOGINS.find(({ uid }) => uid === authorId),
      createdAtMs: Date.now() - ageHours * HOUR_MS,
      location: findPlace(island.places, placeName ?? path[0]),
      points: path && findIslandPath(island, ...path),
      jpegs: photoNames.map((name) => readFileSync(`dev/seed/photos/${name}.jpg`)),
    });
  }
}
