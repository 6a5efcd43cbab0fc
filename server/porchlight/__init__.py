"""The Porchlight API and worker."""
