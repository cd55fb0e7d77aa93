export async function seedTracks() {}
