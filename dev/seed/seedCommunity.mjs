export async function seedCommunity() {}
