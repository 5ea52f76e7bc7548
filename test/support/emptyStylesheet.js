// Jest maps global.css here: Metro compiles the stylesheet, and Jest cannot parse it.
