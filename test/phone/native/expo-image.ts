import { createElement } from 'react';

export const Image = (props) => createElement('ExpoImage', props);
Image.clearMemoryCache = jest.fn(async () => true);
Image.clearDiskCache = jest.fn(async () => true);
