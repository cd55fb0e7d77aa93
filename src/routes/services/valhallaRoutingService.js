export function createValhallaRoutingService() {}
