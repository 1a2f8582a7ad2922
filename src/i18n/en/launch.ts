export const launch = {
  errors: {
    unavailable: {
      title: 'Couldn’t open your data',
      message: 'Nothing was changed or deleted. Check your phone’s free storage, then try again.',
    },
    corrupt: {
      title: 'Your data file is damaged',
      message:
        'Part of it can’t be read, but it hasn’t been deleted or overwritten. Export it to keep a copy. If this keeps happening, reinstall the app and restore a backup.',
    },
    newerVersion: {
      title: 'Update the app to continue',
      message:
        'Your data was saved by a newer version of the app. It hasn’t been changed, and it will open after you update.',
    },
    unexpected: {
      title: 'Something went wrong',
      message: 'The app ran into an unexpected problem. Everything you saved is still here.',
    },
  },
  exportFile: 'Export data file',
  exportFailed: 'The file couldn’t be exported. Check your phone’s free storage and try again.',
  showDetails: 'Show technical details',
};
