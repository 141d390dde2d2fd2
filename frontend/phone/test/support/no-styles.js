// Class names style nothing under Jest.
