// The package needs its native module as soon as it is imported. When it gives up, it answers with its input.
module.exports = {
  Video: { compress: jest.fn(async (uri) => uri), cancelCompression: jest.fn() },
  createVideoThumbnail: async (uri) => ({ path: `${uri}.jpeg` }),
};
