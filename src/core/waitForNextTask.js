/** Lets the event loop handle input and rendering between the steps of a long computation. */
export const waitForNextTask = () => new Promise((resolve) => setTimeout(resolve, 0));
