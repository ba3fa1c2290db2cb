appId: app.platemark
---
# Previews Quiet Kettle (price 1, at the device's position), Miso Midnight (2) and Salt Parallel (3).
- runFlow:
    file: open-link.yaml
    env:
      LINK: platemark://list?d=eJx9y8EKgkAQBuBXWf7zJG6m5bxCCEXdxMNiiy1Mq-gUhPjuHaJDF7_7N-MFtoToHh6Ma290fIMwiGv9BK5nRDDOz-DVHL2qeBDEKXhnkzJNc4LEDrw57JOisDmhBdcNYQDbhb69ClNvqnCLobvr2i___vb3L07UnNzoRLys_Dz7-9nSLB_WNj2s
