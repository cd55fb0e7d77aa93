// Node parses a response outside Jest's realm, so its arrays fail the Firestore SDK's
// `instanceof Array` check when they are written back. The app has a single realm.
Response.prototype.json = async function parseJson() {
  return JSON.parse(await this.text());
};
