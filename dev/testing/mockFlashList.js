// FlashList renders only the rows that it has measured, and the test renderer has no layout.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
