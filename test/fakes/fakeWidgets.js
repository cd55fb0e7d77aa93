/** Keeps the last `content` and counts the updates. */
export function createFakeWidgets() {
  const widgets = {
    content: null,
    updateCount: 0,
    updateIntervalsMs: { recording: 30_000, circle: 60_000 },
    async updateContent(content) {
      widgets.content = content;
      widgets.updateCount += 1;
    },
  };
  return widgets;
}
