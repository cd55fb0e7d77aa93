/** Labels get their own source, because a failed glyph request can leave a whole source undrawn. */
export function splitLabelLayers(id, source, layers) {
  const isLabel = ({ type }) => type === 'symbol';
  return {
    shapes: { id, source, layers: layers.filter((layer) => !isLabel(layer)) },
    labels: { id: `${id}-labels`, source, layers: layers.filter(isLabel) },
  };
}
