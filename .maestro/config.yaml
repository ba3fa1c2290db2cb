# The files in subflows/ run only through runFlow.
flows:
  - 'check-*'
