export async function deleteUserPosts() {}
