// The model files, pinned by commit and SHA-256. A file is the concatenation of its `partUrls`.
const GITHUB_URL = 'https://raw.githubusercontent.com';
const SIGLIP_URL = `${GITHUB_URL}/LPStruiksma/atlas-gallery/0b08f70cfa93176f2392c88846e68c19c6ef6292/app/src/main/assets/models`;

const listPartUrls = (url, partCount) =>
  Array.from({ length: partCount }, (_, index) => `${url}.part${index}`);

export const LOCALIZER_FILE = {
  fileName: 'object_detection_mobile_object_localizer_v1_1_default_1.onnx',
  sizeBytes: 2_030_437,
  sha256: '78c8904bacec020a4ff0bc78d564c93e95c8630c09ef01eeda6f5e35c43fb38d',
  partUrls: [
    `${GITHUB_URL}/Kazuhito00/Mobile-Object-Localizer-Sample/23723166d1907fefbda8cfb16d3cd5826dfbe614/model/object_detection_mobile_object_localizer_v1_1_default_1.onnx`,
  ],
};

export const IMAGE_ENCODER_FILE = {
  fileName: 'siglip2_b16_224_int8.onnx',
  sizeBytes: 102_869_345,
  sha256: '74da3ac2b46e4292c4639affc3cca623c2d5551d012ead113b1486c22e0f5336',
  partUrls: listPartUrls(`${SIGLIP_URL}/siglip2/siglip2_b16_224_int8.onnx`, 2),
};

// The text encoder and the tokenizer are used only to build the vocabulary.
export const TEXT_ENCODER_FILE = {
  fileName: 'siglip2_b16_224_text_int8.onnx',
  sizeBytes: 290_153_185,
  sha256: '6fd97706a61981eb1a8d2444777209f0768162d3172c74a73134fbc1f78c0da6',
  partUrls: listPartUrls(`${SIGLIP_URL}/siglip2_text/siglip2_b16_224_text_int8.onnx`, 7),
};

export const TOKENIZER_FILE = {
  fileName: 'tokenizer.model',
  sizeBytes: 4_241_003,
  sha256: '61a7b147390c64585d6c3543dd6fc636906c9af3865a5548f27f31aee1d4c8e2',
  partUrls: [
    `${GITHUB_URL}/google/gemma_pytorch/014acb7ac4563a5f77c76d7ff98f31b568c16508/tokenizer/tokenizer.model`,
  ],
};

export const SCAN_MODEL_FILES = [LOCALIZER_FILE, IMAGE_ENCODER_FILE];
