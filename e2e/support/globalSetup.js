const { getPreviewUrl } = require('./PreviewBuild');

/** Workers inherit the variable, so the bundle is built once a run. */
module.exports = async function buildPreview() {
  process.env.FACET_PREVIEW_URL = await getPreviewUrl();
};
