export function createWeatherServices() {}
