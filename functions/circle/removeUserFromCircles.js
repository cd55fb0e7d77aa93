export async function removeUserFromCircles() {}
